// Immutable edits. Untouched records keep their identity, which diffRecords and memoized rows rely on.

/** Merges changes into record. A no-op returns record itself. */
export function applyChanges(record, changes) {
  return Object.keys(changes).every(name => changes[name] === record[name])
    ? record
    : { ...record, ...changes };
}

/** Merges getChanges(record) into the record whose keyField equals key. A no-op returns records itself. */
export function updateRecord(records, keyField, key, getChanges) {
  const index = records.findIndex(record => record[keyField] === key);
  if (index === -1) {
    return records;
  }
  const nextRecord = applyChanges(records[index], getChanges(records[index]));
  if (nextRecord === records[index]) {
    return records;
  }
  const nextRecords = records.slice();
  nextRecords[index] = nextRecord;
  return nextRecords;
}

/**
 * Merges changes, which include updatedAt, into the record with this id. updatedAt always increases,
 * so that the edit wins a later Merge even if the record came from a phone whose clock is ahead.
 */
export function reviseRecord(records, id, changes) {
  return updateRecord(records, 'id', id, record => {
    const time = Math.max(
      Date.parse(changes.updatedAt),
      Date.parse(record.updatedAt) + 1,
    );
    return { ...changes, updatedAt: new Date(time).toISOString() };
  });
}

/** Removes the records that match isRemoved. A no-op returns records itself. */
export function removeRecords(records, isRemoved) {
  const nextRecords = records.filter(record => !isRemoved(record));
  return nextRecords.length === records.length ? records : nextRecords;
}

/** Appends each of newRecords, or adds its quantity to the record with the same catalogId. */
export function addQuantities(records, newRecords) {
  if (newRecords.length === 0) {
    return records;
  }
  const recordsByCatalogId = new Map();
  records.forEach(record => recordsByCatalogId.set(record.catalogId, record));
  for (const newRecord of newRecords) {
    const record = recordsByCatalogId.get(newRecord.catalogId);
    recordsByCatalogId.set(
      newRecord.catalogId,
      record
        ? { ...record, quantity: record.quantity + newRecord.quantity }
        : newRecord,
    );
  }
  return Array.from(recordsByCatalogId.values());
}
