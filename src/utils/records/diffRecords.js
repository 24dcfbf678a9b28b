import { COLLECTION_NAMES, RECORD_SCHEMAS } from './schemas';

/** Finds the lengths of the common prefix and suffix, so that a small edit indexes few records. */
function measureCommonEnds(oldRecords, newRecords) {
  const maxLength = Math.min(oldRecords.length, newRecords.length);
  let prefixLength = 0;
  while (
    prefixLength < maxLength &&
    oldRecords[prefixLength] === newRecords[prefixLength]
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    oldRecords[oldRecords.length - 1 - suffixLength] ===
      newRecords[newRecords.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  return { prefixLength, suffixLength };
}

function diffCollection(oldRecords, newRecords, keyField) {
  const { prefixLength, suffixLength } = measureCommonEnds(
    oldRecords,
    newRecords,
  );
  const diffsByKey = new Map();
  for (
    let index = prefixLength;
    index < oldRecords.length - suffixLength;
    index++
  ) {
    const before = oldRecords[index];
    const key = before[keyField];
    diffsByKey.set(key, { key, index, before, after: null });
  }
  for (
    let index = prefixLength;
    index < newRecords.length - suffixLength;
    index++
  ) {
    const after = newRecords[index];
    const key = after[keyField];
    if (diffsByKey.has(key)) {
      diffsByKey.get(key).after = after;
    } else {
      diffsByKey.set(key, { key, index, before: null, after });
    }
  }
  return Array.from(diffsByKey.values()).filter(
    ({ before, after }) => before !== after,
  );
}

/**
 * Compares the records of two states by identity.
 * @returns {Object<string, {key: string, index: number, before: ?object, after: ?object}[]>}
 *   Diffs for each changed collection. before is null for a created record, after for a deleted one.
 */
export function diffRecords(oldState, newState) {
  return Object.fromEntries(
    COLLECTION_NAMES.filter(name => oldState[name] !== newState[name]).map(
      name => [
        name,
        diffCollection(
          oldState[name],
          newState[name],
          RECORD_SCHEMAS[name].keyField,
        ),
      ],
    ),
  );
}
