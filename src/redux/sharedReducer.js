import { applyBackup } from '../utils/backup/applyBackup';
import {
  addQuantities,
  removeRecords,
  reviseRecord,
  updateRecord,
} from '../utils/records/editRecords';
import { revertDiffs } from '../utils/records/revertDiffs';
import { mapCollections } from '../utils/records/schemas';
import { createPlainReducer } from './createPlainReducer';
import {
  addPaintWithBarcode,
  createUserPaint,
  deleteAllData,
  deleteUserPaint,
  importBackup,
  markItemsBought,
  undoChange,
} from './sharedActions';

function moveBoughtItems(state, newOwnedPaints) {
  const quantitiesByCatalogId = new Map(
    state.shoppingItems.map(item => [item.catalogId, item.quantity]),
  );
  const boughtPaints = newOwnedPaints
    .filter(({ catalogId }) => quantitiesByCatalogId.has(catalogId))
    .map(record => ({
      ...record,
      quantity: quantitiesByCatalogId.get(record.catalogId),
    }));
  const boughtIds = new Set(boughtPaints.map(({ catalogId }) => catalogId));
  return {
    ...state,
    ownedPaints: addQuantities(state.ownedPaints, boughtPaints),
    shoppingItems: removeRecords(state.shoppingItems, item =>
      boughtIds.has(item.catalogId),
    ),
  };
}

function linkBarcode(barcodeLinks, barcode, catalogId) {
  return barcodeLinks.some(link => link.barcode === barcode)
    ? updateRecord(barcodeLinks, 'barcode', barcode, () => ({ catalogId }))
    : [...barcodeLinks, { barcode, catalogId }];
}

function addBottle(state, { ownedPaint, barcode }) {
  return {
    ...state,
    ownedPaints: addQuantities(state.ownedPaints, [ownedPaint]),
    barcodeLinks: barcode
      ? linkBarcode(state.barcodeLinks, barcode, ownedPaint.catalogId)
      : state.barcodeLinks,
  };
}

function addUserPaint(state, { id, userPaint, ownedPaint, barcode }) {
  if (state.userPaints.some(paint => paint.id === id)) {
    return state;
  }
  return {
    ...addBottle(state, { ownedPaint, barcode }),
    userPaints: [...state.userPaints, userPaint],
  };
}

function markUserPaintDeleted(state, { id, updatedAt }) {
  const refersToPaint = record => record.catalogId === id;
  return {
    ...state,
    userPaints: reviseRecord(state.userPaints, id, {
      isDeleted: true,
      updatedAt,
    }),
    ownedPaints: removeRecords(state.ownedPaints, refersToPaint),
    barcodeLinks: removeRecords(state.barcodeLinks, refersToPaint),
  };
}

export const sharedReducer = createPlainReducer(null, {
  [markItemsBought.type]: moveBoughtItems,
  [addPaintWithBarcode.type]: addBottle,
  [createUserPaint.type]: addUserPaint,
  [deleteUserPaint.type]: markUserPaintDeleted,
  [undoChange.type]: revertDiffs,
  [importBackup.type]: (state, { backup, mode }) =>
    applyBackup(state, backup, mode),
  [deleteAllData.type]: state => ({ ...state, ...mapCollections(() => []) }),
});
