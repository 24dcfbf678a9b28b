import { isValidStoredValue } from '../../utils/records/validateRecords';
import {
  INITIAL_INTERFACE_STATE,
  INTERFACE_KEYS,
  INTERFACE_VALIDATORS,
} from '../interfaceReducer';
import { pickKeys } from '../pickKeys';
import { INITIAL_RECORD_STATE, RECORD_KEYS } from '../recordsReducer';
import { parseStoredJson } from './parseStoredJson';
import { getStorageKey, STORAGE_VERSION, VERSION_KEY } from './storageKeys';

const STORAGE_KEYS = [
  VERSION_KEY,
  ...[...RECORD_KEYS, ...INTERFACE_KEYS].map(getStorageKey),
];

const isPlainObject = value => value?.constructor === Object;

function parseRecordValue(stateKey, text) {
  const initialValue = INITIAL_RECORD_STATE[stateKey];
  if (typeof text !== 'string') {
    return initialValue;
  }
  const value = parseStoredJson(text);
  // A setting that was added after the value was written takes its default.
  return isPlainObject(value) && isPlainObject(initialValue)
    ? { ...initialValue, ...value }
    : value;
}

// A field that was added after the value was written takes its default.
function parseInterfaceValue(stateKey, text) {
  const initialValue = INITIAL_INTERFACE_STATE[stateKey];
  const value = parseStoredJson(text);
  return isPlainObject(value)
    ? pickKeys({ ...initialValue, ...value }, Object.keys(initialValue))
    : value;
}

function parseEntries(rawEntries) {
  const state = {};
  for (const key of RECORD_KEYS) {
    state[key] = parseRecordValue(key, rawEntries[getStorageKey(key)]);
  }
  const unreadableKeys = RECORD_KEYS.filter(
    key => !isValidStoredValue(key, state[key]),
  );
  if (unreadableKeys.length > 0) {
    return { status: 'unreadable', rawEntries, unreadableKeys };
  }
  for (const key of INTERFACE_KEYS) {
    const value = parseInterfaceValue(key, rawEntries[getStorageKey(key)]);
    if (INTERFACE_VALIDATORS[key](value)) {
      state[key] = value;
    }
  }
  return { status: 'loaded', state };
}

/**
 * Reads and validates the stored state. It never writes. Resolves to one of:
 * - `{status: 'loaded', state}`
 * - `{status: 'unreadable', rawEntries, unreadableKeys}`; unreadableKeys are state keys
 * - `{status: 'newerVersion', rawEntries}`
 * - `{status: 'readFailed', rawEntries: {}}`
 */
export async function loadStoredState(storage) {
  let rawEntries;
  try {
    rawEntries = await storage.readEntries(STORAGE_KEYS);
    if (Number(rawEntries[VERSION_KEY]) > STORAGE_VERSION) {
      return {
        status: 'newerVersion',
        rawEntries: await storage.readAllEntries(),
      };
    }
  } catch {
    return { status: 'readFailed', rawEntries: {} };
  }
  return parseEntries(rawEntries);
}
