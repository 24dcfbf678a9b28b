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

function findDuplicateIndex(records, fieldName) {
  const values = new Set();
  return records.findIndex(
    (record, index) => values.add(record[fieldName]).size === index,
  );
}

/** @returns {{index: number, fieldName: string, isDuplicate: boolean} | null} */
export function findRecordError(records, { fields, uniqueFields }) {
  for (let index = 0; index < records.length; index++) {
    const fieldName = findInvalidField(records[index], fields);
    if (fieldName !== null) {
      return { index, fieldName, isDuplicate: false };
    }
  }
  for (const fieldName of uniqueFields) {
    const index = findDuplicateIndex(records, fieldName);
    if (index !== -1) {
      return { index, fieldName, isDuplicate: true };
    }
  }
  return null;
}

/** Validates the whole value of stateKey: a collection name, 'settings' or 'purchase'. */
export function isValidStoredValue(stateKey, value) {
  const schema = RECORD_SCHEMAS[stateKey];
  return schema
    ? Array.isArray(value) && findRecordError(value, schema) === null
    : findInvalidField(value, FIELDS_BY_OBJECT_NAME[stateKey]) === null;
}
