// Actions that change several collections in one write. sharedReducer.js handles them.
import { createAction } from '@reduxjs/toolkit';
import { createTimestamp } from '../utils/records/createTimestamp';
import { createUuid } from '../utils/records/createUuid';
import { USER_PAINT_ID_PREFIX } from '../utils/records/schemas';
import { createOwnedPaint } from './ownedPaintsSlice';

/** Moves shopping items, with their quantities, to the owned paints. */
export const markItemsBought = createAction(
  'records/markItemsBought',
  catalogIds => ({
    payload: Array.from(new Set(catalogIds), createOwnedPaint),
  }),
);

/** Creates a paint outside the catalog and adds one bottle of it. */
export const createUserPaint = createAction(
  'records/createUserPaint',
  ({ fields, barcode }) => {
    const {
      maker = '',
      code = '',
      name,
      hex,
      solvent = null,
      finish = null,
    } = fields;
    const id = USER_PAINT_ID_PREFIX + createUuid();
    const createdAt = createTimestamp();
    const userPaint = {
      id,
      maker,
      code,
      name,
      hex,
      solvent,
      finish,
      isDeleted: false,
      createdAt,
      updatedAt: createdAt,
    };
    return {
      payload: { id, userPaint, ownedPaint: createOwnedPaint(id), barcode },
    };
  },
);

/** Removes a user paint's bottles and barcodes, and hides it. Recipes and shopping items still resolve it. */
export const deleteUserPaint = createAction('records/deleteUserPaint', id => ({
  payload: { id, updatedAt: createTimestamp() },
}));

/** Adds one bottle and remembers its barcode. */
export const addPaintWithBarcode = createAction(
  'records/addPaintWithBarcode',
  ({ barcode, catalogId }) => ({
    payload: { barcode, ownedPaint: createOwnedPaint(catalogId) },
  }),
);

/** The payload is `{backup, mode: 'replace' | 'merge'}`. */
export const importBackup = createAction('records/importBackup');

/** Deletes every record and the interface state. Settings and the purchase remain. */
export const deleteAllData = createAction('records/deleteAllData');

/** Reverts diffs, the result of diffRecords. commitChange returns this action as undoAction. */
export const undoChange = createAction(
  'records/undoChange',
  (diffs, { isLimitExempt }) => ({ payload: diffs, meta: { isLimitExempt } }),
);
