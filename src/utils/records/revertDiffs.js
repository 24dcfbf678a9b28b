import { mergeNotes } from './mergeNotes';
import { RECORD_SCHEMAS } from './schemas';

const MIN_QUANTITIES = { ownedPaints: 0, shoppingItems: 1 };

function findChangedFields(oldRecord, newRecord) {
  return Object.keys(newRecord).filter(
    name =>
      name !== 'quantity' &&
      name !== 'updatedAt' &&
      oldRecord[name] !== newRecord[name],
  );
}

function revertCreation(collectionName, record, after) {
  const isEdited = findChangedFields(after, record).length > 0;
  if (collectionName in MIN_QUANTITIES) {
    const quantity = Math.max(record.quantity - after.quantity, 0);
    const isRetained =
      quantity > 0 || (isEdited && MIN_QUANTITIES[collectionName] === 0);
    return isRetained ? { ...record, quantity } : null;
  }
  if (isEdited) {
    return record;
  }
  // A recipe or the current mix may already refer to the user paint.
  return collectionName === 'userPaints'
    ? { ...record, isDeleted: true }
    : null;
}

function revertDeletion(collectionName, record, before) {
  // An equal id means that an import has already restored the record.
  if (!(collectionName in MIN_QUANTITIES) || record.id === before.id) {
    return record;
  }
  const restoredRecord = {
    ...record,
    quantity: record.quantity + before.quantity,
  };
  if (before.note) {
    restoredRecord.note = mergeNotes(before.note, record.note);
  }
  return restoredRecord;
}

function revertUpdate(collectionName, record, before, after) {
  const revertedRecord = { ...record };
  // The fields revert together or not at all, because hex depends on components.
  const fieldNames = findChangedFields(before, after);
  if (fieldNames.every(name => record[name] === after[name])) {
    fieldNames.forEach(name => {
      revertedRecord[name] = before[name];
    });
    if (before.updatedAt && record.updatedAt === after.updatedAt) {
      revertedRecord.updatedAt = before.updatedAt;
    }
  }
  if (collectionName in MIN_QUANTITIES) {
    revertedRecord.quantity = Math.max(
      record.quantity - (after.quantity - before.quantity),
      MIN_QUANTITIES[collectionName],
    );
  }
  return revertedRecord;
}

function revertRecord(collectionName, record, { before, after }) {
  if (before === null) {
    return revertCreation(collectionName, record, after);
  }
  return after === null
    ? revertDeletion(collectionName, record, before)
    : revertUpdate(collectionName, record, before, after);
}

function revertCollection(collectionName, records, diffs) {
  const { keyField } = RECORD_SCHEMAS[collectionName];
  const pendingDiffsByKey = new Map(diffs.map(diff => [diff.key, diff]));
  const revertedRecords = records
    .map(record => {
      const diff = pendingDiffsByKey.get(record[keyField]);
      if (!diff) {
        return record;
      }
      pendingDiffsByKey.delete(diff.key);
      return revertRecord(collectionName, record, diff);
    })
    .filter(record => record !== null);
  pendingDiffsByKey.forEach(({ index, before, after }) => {
    if (after === null) {
      revertedRecords.splice(index, 0, before);
    }
  });
  return revertedRecords;
}

/**
 * Undoes the result of diffRecords on a state that may have changed since.
 * Later changes are preserved: quantities revert by their delta, other fields only if unedited.
 */
export function revertDiffs(state, diffsByCollection) {
  const revertedState = { ...state };
  for (const [name, diffs] of Object.entries(diffsByCollection)) {
    revertedState[name] = revertCollection(name, state[name], diffs);
  }
  return revertedState;
}
