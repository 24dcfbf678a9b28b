import { calculateSum } from '../collections/calculateSum';
import { TOTAL_PERCENT } from '../ratios/ratioLimits';
import {
  COLLECTION_NAMES,
  mapCollections,
  RECORD_SCHEMAS,
} from '../records/schemas';
import { findDuplicate } from '../records/validateRecords';
import { BACKUP_SCHEMA_VERSION, BACKUP_SETTING_NAMES } from './backupFormat';
import { FILE_SCHEMA, RECORD_FILE_SCHEMAS } from './backupSchemas';
import { createBackupError } from './createBackupError';
import { parseJsonObject } from './parseJsonObject';
import { runSteps } from './runSteps';

/** Copies fieldNames in their declared order, which drops unknown and purchase fields. */
function pickFields(source, fieldNames) {
  return Object.fromEntries(
    fieldNames
      .filter(name => source[name] !== undefined)
      .map(name => [name, source[name]]),
  );
}

function parseFile(text) {
  const file = parseJsonObject(text);
  if (file.schemaVersion === undefined && file.ownedPaints === undefined) {
    throw createBackupError('notBackup');
  }
  // A newer format can differ anywhere, so the version is checked first.
  if (
    Number.isInteger(file.schemaVersion) &&
    file.schemaVersion > BACKUP_SCHEMA_VERSION
  ) {
    throw createBackupError('newerVersion');
  }
  const { value, error } = FILE_SCHEMA.validate(file);
  if (error) {
    const fieldName = error.details[0].path.join('.');
    throw createBackupError('invalidField', { fieldName });
  }
  return value;
}

function createRecordError(record, details) {
  if (details.fieldName === undefined) {
    return createBackupError('notRecord', details);
  }
  if (details.fieldName === 'components' && Array.isArray(record.components)) {
    const percents = record.components.map(component => component?.percent);
    const total = percents.every(Number.isFinite)
      ? calculateSum(percents)
      : null;
    if (total !== null && total !== TOTAL_PERCENT) {
      return createBackupError('percentTotal', { ...details, total });
    }
  }
  return createBackupError('invalidRecord', details);
}

function parseRecord(collectionName, record, index) {
  const { value, error } = RECORD_FILE_SCHEMAS[collectionName].validate(record);
  if (error) {
    const [fieldName] = error.details[0].path;
    throw createRecordError(record, { collectionName, index, fieldName });
  }
  return pickFields(value, Object.keys(RECORD_SCHEMAS[collectionName].fields));
}

function assertUnique(collectionName, records) {
  const { uniqueFields } = RECORD_SCHEMAS[collectionName];
  const duplicate = findDuplicate(records, uniqueFields);
  if (duplicate) {
    throw createBackupError('duplicate', { collectionName, ...duplicate });
  }
}

/** parseBackup as a generator that yields its progress, from 0 to 1, after each record. */
export function* parseBackupInSteps(text) {
  const file = parseFile(text);
  const recordCount = calculateSum(
    COLLECTION_NAMES.map(name => file[name].length),
  );
  const collections = mapCollections(() => []);
  let parsedCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (let index = 0; index < file[name].length; index++) {
      collections[name].push(parseRecord(name, file[name][index], index));
      parsedCount++;
      yield parsedCount / recordCount;
    }
    assertUnique(name, collections[name]);
  }
  return {
    schemaVersion: file.schemaVersion,
    exportedAt: file.exportedAt,
    settings: pickFields(file.settings, BACKUP_SETTING_NAMES),
    ...collections,
  };
}

/**
 * Validates the text of a backup file.
 * @returns The backup with HEX in upper case, timestamps in UTC and no purchase fields.
 * @throws {Error} With the `code` and `details` of createBackupError.
 */
export function parseBackup(text) {
  return runSteps(parseBackupInSteps(text));
}
