import { createAction, createSelector, lruMemoize } from '@reduxjs/toolkit';
import { createTimestamp } from '../utils/records/createTimestamp';
import { createUuid } from '../utils/records/createUuid';
import {
  addQuantities,
  removeRecords,
  updateRecord,
} from '../utils/records/editRecords';
import { createPlainReducer } from './createPlainReducer';

export function createOwnedPaint(catalogId) {
  return {
    id: createUuid(),
    catalogId,
    quantity: 1,
    note: '',
    addedAt: createTimestamp(),
  };
}

/** Adds one bottle of each paint. */
export const addOwnedPaints = createAction('ownedPaints/add', catalogIds => ({
  payload: catalogIds.map(createOwnedPaint),
}));
export const changeOwnedQuantity = createAction('ownedPaints/changeQuantity');
export const setOwnedNote = createAction('ownedPaints/setNote');
export const deleteOwnedPaint = createAction('ownedPaints/delete');

export const ownedPaintsReducer = createPlainReducer([], {
  [addOwnedPaints.type]: addQuantities,
  [changeOwnedQuantity.type]: (ownedPaints, { catalogId, delta }) =>
    updateRecord(ownedPaints, 'catalogId', catalogId, ({ quantity }) => ({
      quantity: Math.max(quantity + delta, 0),
    })),
  [setOwnedNote.type]: (ownedPaints, { catalogId, note }) =>
    updateRecord(ownedPaints, 'catalogId', catalogId, () => ({ note })),
  [deleteOwnedPaint.type]: (ownedPaints, catalogId) =>
    removeRecords(ownedPaints, record => record.catalogId === catalogId),
});

export const selectOwnedPaints = state => state.ownedPaints;

const selectOwnedPaintsByCatalogId = createSelector(
  [selectOwnedPaints],
  ownedPaints => {
    const recordsByCatalogId = new Map();
    ownedPaints.forEach(record =>
      recordsByCatalogId.set(record.catalogId, record),
    );
    return recordsByCatalogId;
  },
);

export const selectOwnedPaint = (state, catalogId) =>
  selectOwnedPaintsByCatalogId(state).get(catalogId);

/** Memoizer options that keep a selected array's identity while its items are the same. */
const STABLE_ARRAY_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: {
    resultEqualityCheck: (oldItems, newItems) =>
      oldItems.length === newItems.length &&
      oldItems.every((item, index) => item === newItems[index]),
  },
};

const selectInStockCatalogIds = createSelector(
  [selectOwnedPaints],
  ownedPaints =>
    ownedPaints
      .filter(record => record.quantity > 0)
      .map(record => record.catalogId),
  STABLE_ARRAY_OPTIONS,
);

/** Selects the Set of paints with a quantity above 0. It keeps its identity until its members change. */
export const selectOwnedPaintIds = createSelector(
  [selectInStockCatalogIds],
  catalogIds => new Set(catalogIds),
);

/** Selects the ids of all records, at any quantity. The array keeps its identity until they change. */
export const selectListedCatalogIds = createSelector(
  [selectOwnedPaints],
  ownedPaints => ownedPaints.map(record => record.catalogId),
  STABLE_ARRAY_OPTIONS,
);

export const selectBottleCount = createSelector(
  [selectOwnedPaints],
  ownedPaints =>
    ownedPaints.reduce((total, record) => total + record.quantity, 0),
);

export const selectOwnedQuantity = (state, catalogId) =>
  selectOwnedPaint(state, catalogId)?.quantity ?? 0;
