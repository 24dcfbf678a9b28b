import { mapCollections } from './backupFormat';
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

function mergeBackup(records, backup) {
  return {
    ...mapCollections(name =>
      mergeRecords(records[name], backup[name], MERGE_RULES[name]),
    ),
    settings: records.settings,
  };
}

function replaceWithBackup(records, backup) {
  return {
    ...mapCollections(name => backup[name]),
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
