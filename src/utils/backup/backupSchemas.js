import Joi from 'joi';
import { isTimestamp } from '../records/fieldRules';
import {
  mapCollections,
  RECORD_SCHEMAS,
  SETTINGS_FIELDS,
} from '../records/schemas';
import { BACKUP_SETTING_NAMES } from './backupFormat';
import { normalizeField } from './normalizeField';

/** Values for the record fields that a file may omit or set to null. */
const FIELD_DEFAULTS = {
  note: '',
  targetHex: null,
  deltaE: null,
  maker: '',
  code: '',
  solvent: null,
  finish: null,
  isDeleted: false,
};

function createFieldSchema(fieldName, isValid) {
  return Joi.any().custom((value, helpers) => {
    const normalizedValue = normalizeField(fieldName, value);
    return isValid(normalizedValue)
      ? normalizedValue
      : helpers.error('any.invalid');
  });
}

function createRecordSchema(fields) {
  const entries = Object.entries(fields).map(([fieldName, isValid]) => {
    const schema = createFieldSchema(fieldName, isValid);
    return [
      fieldName,
      fieldName in FIELD_DEFAULTS
        ? schema.empty(null).default(FIELD_DEFAULTS[fieldName])
        : schema.required(),
    ];
  });
  return Joi.object(Object.fromEntries(entries)).unknown().required();
}

const settingsSchema = Joi.object(
  Object.fromEntries(
    BACKUP_SETTING_NAMES.map(name => [
      name,
      createFieldSchema(name, SETTINGS_FIELDS[name]),
    ]),
  ),
).unknown();

/** The top level of a file. Records are validated one at a time, so that import can report progress. */
export const FILE_SCHEMA = Joi.object({
  schemaVersion: Joi.number().strict().integer().min(1).required(),
  exportedAt: createFieldSchema('exportedAt', isTimestamp).required(),
  ownedPaints: Joi.array().required(),
  shoppingItems: Joi.array().required(),
  customColors: Joi.array().required(),
  userPaints: Joi.array().empty(null).default([]),
  barcodeLinks: Joi.array().empty(null).default([]),
  settings: settingsSchema.required(),
}).unknown();

export const RECORD_FILE_SCHEMAS = mapCollections(name =>
  createRecordSchema(RECORD_SCHEMAS[name].fields),
);
