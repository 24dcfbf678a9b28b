import { mergeNotes } from '../records/mergeNotes';

// Returns the same object when nothing differs, so callers detect updates by identity.
function applyChanges(record, changes) {
  const hasChange = Object.keys(changes).some(
    field => changes[field] !== record[field],
  );
  return hasChange ? { ...record, ...changes } : record;
}

export function mergeOwnedPaint(deviceRecord, backupRecord) {
  return applyChanges(deviceRecord, {
    quantity: Math.max(deviceRecord.quantity, backupRecord.quantity),
    note: mergeNotes(deviceRecord.note, backupRecord.note),
  });
}

export function mergeShoppingItem(deviceRecord, backupRecord) {
  return applyChanges(deviceRecord, {
    quantity: Math.max(deviceRecord.quantity, backupRecord.quantity),
  });
}

export function selectNewerRecord(deviceRecord, backupRecord) {
  return Date.parse(backupRecord.updatedAt) > Date.parse(deviceRecord.updatedAt)
    ? backupRecord
    : deviceRecord;
}

/**
 * Merges two lists in linear time. Unmatched backup records are appended.
 * @param {string[]} options.keyFields Fields that identify a record, in order of precedence.
 * @param {Function} options.mergeMatch (deviceRecord, backupRecord) => merged record.
 */
export function mergeRecords(
  deviceRecords,
  backupRecords,
  { keyFields, mergeMatch },
) {
  const indexMaps = keyFields.map(
    field =>
      new Map(deviceRecords.map((record, index) => [record[field], index])),
  );
  const findMatchIndex = record =>
    keyFields
      .map((field, fieldIndex) => indexMaps[fieldIndex].get(record[field]))
      .find(index => index !== undefined);

  const mergedRecords = [...deviceRecords];
  backupRecords.forEach(backupRecord => {
    const index = findMatchIndex(backupRecord);
    if (index === undefined) {
      mergedRecords.push(backupRecord);
    } else {
      mergedRecords[index] = mergeMatch(mergedRecords[index], backupRecord);
    }
  });
  return mergedRecords;
}
