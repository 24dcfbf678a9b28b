import { FIELDS_BY_OBJECT_NAME, RECORD_SCHEMAS } from './schemas';

/** @returns {string | null} The name of the first field whose predicate rejects its value. */
export function findInvalidField(record, fields) {
  for (const fieldName in fields) {
    if (!fields[fieldName](record?.[fieldName])) {
      return fieldName;
    }
  }
  return null;
}

/** @returns {{index: number, fieldName: string} | null} A record that repeats an earlier value of a unique field. */
export function findDuplicate(records, uniqueFields) {
  for (const fieldName of uniqueFields) {
    const values = new Set();
    for (let index = 0; index < records.length; index++) {
      const value = records[index][fieldName];
      if (values.has(value)) {
        return { index, fieldName };
      }
      values.add(value);
    }
  }
  return null;
}

function isValidCollection(value, { fields, uniqueFields }) {
  return (
    Array.isArray(value) &&
    value.every(record => findInvalidField(record, fields) === null) &&
    findDuplicate(value, uniqueFields) === null
  );
}

/** Validates the whole value of stateKey: a collection name, 'settings' or 'purchase'. */
export function isValidStoredValue(stateKey, value) {
  return stateKey in RECORD_SCHEMAS
    ? isValidCollection(value, RECORD_SCHEMAS[stateKey])
    : findInvalidField(value, FIELDS_BY_OBJECT_NAME[stateKey]) === null;
}
