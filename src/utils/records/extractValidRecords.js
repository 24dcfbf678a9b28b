import { findInvalidField } from './validateRecords';

/** Returns the valid items of an untrusted value. Of duplicates, it keeps the first. */
export function extractValidRecords(value, { fields, uniqueFields }) {
  const validRecords = Array.isArray(value)
    ? value.filter(record => findInvalidField(record, fields) === null)
    : [];
  return uniqueFields.reduce((records, fieldName) => {
    const values = new Set();
    return records.filter(
      record => !values.has(record[fieldName]) && values.add(record[fieldName]),
    );
  }, validRecords);
}

/** Returns the valid fields of an untrusted value, with defaults in place of the others. */
export function extractValidFields(value, fields, defaults) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, isValid]) => [
      name,
      isValid(value?.[name]) ? value[name] : defaults[name],
    ]),
  );
}
