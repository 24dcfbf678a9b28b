import { applyChanges } from '../records/editRecords';
import { mergeNotes } from '../records/mergeNotes';
import { RECORD_SCHEMAS } from '../records/schemas';

function mergeOwnedPaint(deviceRecord, backupRecord) {
  return applyChanges(deviceRecord, {
    quantity: Math.max(deviceRecord.quantity, backupRecord.quantity),
    note: mergeNotes(deviceRecord.note, backupRecord.note),
  });
}

function mergeShoppingItem(deviceRecord, backupRecord) {
  return applyChanges(deviceRecord, {
    quantity: Math.max(deviceRecord.quantity, backupRecord.quantity),
  });
}

function selectNewerRecord(deviceRecord, backupRecord) {
  return Date.parse(backupRecord.updatedAt) > Date.parse(deviceRecord.updatedAt)
    ? backupRecord
    : deviceRecord;
}

const MERGE_FUNCTIONS = {
  ownedPaints: mergeOwnedPaint,
  shoppingItems: mergeShoppingItem,
  customColors: selectNewerRecord,
  userPaints: selectNewerRecord,
  barcodeLinks: deviceRecord => deviceRecord,
};

/**
 * Merges the records that share their keyField, and appends the other backup records.
 * A device record that does not change keeps its identity.
 */
export function mergeCollection(collectionName, deviceRecords, backupRecords) {
  const { keyField } = RECORD_SCHEMAS[collectionName];
  const mergeMatch = MERGE_FUNCTIONS[collectionName];
  const recordsByKey = new Map(
    deviceRecords.map(record => [record[keyField], record]),
  );
  const deviceIds = new Set(deviceRecords.map(record => record.id));

  for (const record of backupRecords) {
    const key = record[keyField];
    if (recordsByKey.has(key)) {
      recordsByKey.set(key, mergeMatch(recordsByKey.get(key), record));
    } else {
      // Files from other tools can give one id, such as "1", to different paints.
      const isIdInUse = record.id !== undefined && deviceIds.has(record.id);
      recordsByKey.set(
        key,
        isIdInUse ? { ...record, id: `${record.id}/${key}` } : record,
      );
    }
  }
  return Array.from(recordsByKey.values());
}
