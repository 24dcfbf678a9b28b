import { createAction } from '@reduxjs/toolkit';
import { createTimestamp } from '../utils/records/createTimestamp';
import { reviseRecord } from '../utils/records/editRecords';
import { createPlainReducer } from './createPlainReducer';

/** `remixedColors`, a result of remixCustomColors, updates the custom colors in the same write. */
export const updateUserPaint = createAction(
  'userPaints/update',
  ({ id, changes, remixedColors = [] }) => ({
    payload: {
      id,
      changes: { ...changes, updatedAt: createTimestamp() },
      remixedColors,
    },
  }),
);

export const userPaintsReducer = createPlainReducer([], {
  [updateUserPaint.type]: (userPaints, { id, changes }) =>
    reviseRecord(userPaints, id, changes),
});

/** Includes deleted paints, which recipes and shopping items may still refer to. */
export const selectUserPaints = state => state.userPaints;
