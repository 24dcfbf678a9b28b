import { createAction } from '@reduxjs/toolkit';
import { createTimestamp } from '../utils/records/createTimestamp';
import { createUuid } from '../utils/records/createUuid';
import { removeRecords, reviseRecord } from '../utils/records/editRecords';
import { createPlainReducer } from './createPlainReducer';
import { updateUserPaint } from './userPaintsSlice';

export const createCustomColor = createAction(
  'customColors/create',
  ({ name, note = '', hex, components, targetHex = null, deltaE = null }) => {
    const createdAt = createTimestamp();
    return {
      payload: {
        id: createUuid(),
        name,
        note,
        hex,
        components: components.map(({ catalogId, percent }) => ({
          catalogId,
          percent,
        })),
        targetHex,
        deltaE,
        createdAt,
        updatedAt: createdAt,
      },
    };
  },
);
export const updateCustomColor = createAction(
  'customColors/update',
  ({ id, changes }) => ({
    payload: { id, changes: { ...changes, updatedAt: createTimestamp() } },
  }),
);
export const deleteCustomColor = createAction('customColors/delete');

export const customColorsReducer = createPlainReducer([], {
  [createCustomColor.type]: (colors, newColor) =>
    colors.some(color => color.id === newColor.id)
      ? colors
      : [...colors, newColor],
  [updateCustomColor.type]: (colors, { id, changes }) =>
    reviseRecord(colors, id, changes),
  [updateUserPaint.type]: (colors, { changes: { updatedAt }, remixedColors }) =>
    remixedColors.reduce(
      (nextColors, { id, hex, deltaE }) =>
        reviseRecord(nextColors, id, { hex, deltaE, updatedAt }),
      colors,
    ),
  [deleteCustomColor.type]: (colors, id) =>
    removeRecords(colors, color => color.id === id),
});

export const selectCustomColors = state => state.customColors;
