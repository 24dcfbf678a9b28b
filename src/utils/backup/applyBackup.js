import { mapBackupLists } from './backupFormat';
import {
  mergeOwnedPaint,
  mergeRecords,
  mergeShoppingItem,
  selectNewerRecord,
} from './mergeRecords';

const MERGE_RULES = {
  ownedPaints: { keyFields: ['id', 'catalogId'], mergeMatch: mergeOwnedPaint },
  shoppingItems: {
    keyFields: ['id', 'catalogId'],
    mergeMatch: mergeShoppingItem,
  },
  customColors: { keyFields: ['id'], mergeMatch: selectNewerRecord },
  userPaints: { keyFields: ['id'], mergeMatch: selectNewerRecord },
  barcodeLinks: {
    keyFields: ['barcode'],
    mergeMatch: deviceRecord => deviceRecord,
  },
};

// One side may have deleted a user paint that the other side still owns or plans to buy.
function undeleteListedUserPaints({ ownedPaints, shoppingItems, userPaints }) {
  const listedIds = new Set(
    [...ownedPaints, ...shoppingItems].map(record => record.catalogId),
  );
  return userPaints.map(paint =>
    paint.isDeleted && listedIds.has(paint.id)
      ? { ...paint, isDeleted: false }
      : paint,
  );
}

function mergeBackup(records, backup) {
  const lists = mapBackupLists(listName =>
    mergeRecords(records[listName], backup[listName], MERGE_RULES[listName]),
  );
  return {
    ...lists,
    userPaints: undeleteListedUserPaints(lists),
    settings: records.settings,
  };
}

function replaceWithBackup(records, backup) {
  return {
    ...mapBackupLists(listName => backup[listName]),
    settings: { ...records.settings, ...backup.settings },
  };
}

/**
 * Computes the record lists and settings that result from importing a parsed backup.
 * @param {'replace' | 'merge'} mode
 */
export function applyBackup(records, backup, mode) {
  return mode === 'replace'
    ? replaceWithBackup(records, backup)
    : mergeBackup(records, backup);
}
