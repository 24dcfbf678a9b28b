// The rules for stored data, shared by launch, every write and backup import.
// Each field maps to a predicate on its canonical value: HEX in upper case, timestamps in UTC.
import { FINISHES, SOLVENTS } from '../catalog/paintAttributes';
import { LANGUAGES } from '../i18n/languages';
import {
  allowNull,
  isBarcode,
  isBoolean,
  isComponentList,
  isHex,
  isIdentifier,
  isName,
  isOptionalName,
  isString,
  isTimestamp,
  requireInteger,
  requireNumber,
  requireOneOf,
} from './fieldRules';
import { MAX_DROP_ML, MAX_QUANTITY, MIN_DROP_ML } from './limits';

export const THEMES = ['system', 'light', 'dark'];
export const SHOPPING_SOURCES = ['manual', 'mix', 'search'];
export const USER_PAINT_ID_PREFIX = 'user/';

/**
 * keyField identifies a record within its collection.
 * Notes have no maximum here, because a backup merge joins two notes without truncation.
 */
export const RECORD_SCHEMAS = {
  ownedPaints: {
    keyField: 'catalogId',
    uniqueFields: ['id', 'catalogId'],
    fields: {
      id: isIdentifier,
      catalogId: isIdentifier,
      quantity: requireInteger(0, MAX_QUANTITY),
      note: isString,
      addedAt: isTimestamp,
    },
  },
  shoppingItems: {
    keyField: 'catalogId',
    uniqueFields: ['id', 'catalogId'],
    fields: {
      id: isIdentifier,
      catalogId: isIdentifier,
      quantity: requireInteger(1, MAX_QUANTITY),
      checked: isBoolean,
      source: requireOneOf(SHOPPING_SOURCES),
      addedAt: isTimestamp,
    },
  },
  customColors: {
    keyField: 'id',
    uniqueFields: ['id'],
    fields: {
      id: isIdentifier,
      name: isName,
      note: isString,
      hex: isHex,
      components: isComponentList,
      targetHex: allowNull(isHex),
      deltaE: allowNull(requireNumber(0, Infinity)),
      createdAt: isTimestamp,
      updatedAt: isTimestamp,
    },
  },
  userPaints: {
    keyField: 'id',
    uniqueFields: ['id'],
    fields: {
      id: value => isString(value) && value.startsWith(USER_PAINT_ID_PREFIX),
      maker: isOptionalName,
      code: isOptionalName,
      name: isName,
      hex: isHex,
      solvent: allowNull(requireOneOf(SOLVENTS)),
      finish: allowNull(requireOneOf(FINISHES)),
      isDeleted: isBoolean,
      createdAt: isTimestamp,
      updatedAt: isTimestamp,
    },
  },
  barcodeLinks: {
    keyField: 'barcode',
    uniqueFields: ['barcode'],
    fields: { barcode: isBarcode, catalogId: isIdentifier },
  },
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS);

/** Builds an object that holds getValue(collectionName) for every collection. */
export function mapCollections(getValue) {
  return Object.fromEntries(
    COLLECTION_NAMES.map(name => [name, getValue(name)]),
  );
}

export const SETTINGS_FIELDS = {
  language: allowNull(requireOneOf(LANGUAGES)),
  theme: requireOneOf(THEMES),
  dropMl: requireNumber(MIN_DROP_ML, MAX_DROP_ML),
  hasSeenNotice: isBoolean,
};

const PURCHASE_FIELDS = {
  premium: isBoolean,
  purchaseId: allowNull(isString),
  isPending: isBoolean,
};

export const FIELDS_BY_OBJECT_NAME = {
  settings: SETTINGS_FIELDS,
  purchase: PURCHASE_FIELDS,
};
