import { calculateSum } from '../collections/calculateSum';
import { COLLECTION_NAMES, mapCollections } from '../records/schemas';

/** Counts the records that the user can see in each collection: deleted user paints are hidden. */
export function countRecords(records) {
  return mapCollections(
    name => records[name].filter(record => !record.isDeleted).length,
  );
}

export function sumCounts(countsByCollection) {
  return calculateSum(Object.values(countsByCollection));
}

/** Relies on mergeCollection, which appends new records and keeps the identity of unchanged ones. */
export function countMergeChanges(oldRecords, newRecords) {
  let addedCount = 0;
  let updatedCount = 0;
  for (const name of COLLECTION_NAMES) {
    const oldCount = oldRecords[name].length;
    addedCount += newRecords[name]
      .slice(oldCount)
      .filter(record => !record.isDeleted).length;
    updatedCount += oldRecords[name].filter(
      (record, index) => record !== newRecords[name][index],
    ).length;
  }
  return { addedCount, updatedCount };
}
