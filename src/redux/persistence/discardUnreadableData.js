import { createTimestamp } from '../../utils/records/createTimestamp';
import {
  extractValidFields,
  extractValidRecords,
} from '../../utils/records/extractValidRecords';
import {
  FIELDS_BY_OBJECT_NAME,
  RECORD_SCHEMAS,
} from '../../utils/records/schemas';
import { INITIAL_RECORD_STATE } from '../recordsReducer';
import { parseStoredJson } from './parseStoredJson';
import { serializeState } from './serializeState';
import { getStorageKey, RECOVERY_COPY_PREFIX } from './storageKeys';

function extractValidPart(stateKey, text) {
  const value = parseStoredJson(text);
  return stateKey in RECORD_SCHEMAS
    ? extractValidRecords(value, RECORD_SCHEMAS[stateKey])
    : extractValidFields(
        value,
        FIELDS_BY_OBJECT_NAME[stateKey],
        INITIAL_RECORD_STATE[stateKey],
      );
}

/**
 * Replaces each unreadable value by its valid part, and copies the original text to another key
 * in the same transaction. Rejects if the write fails.
 * @param result The 'unreadable' result of loadStoredState.
 */
export function discardUnreadableData(storage, { rawEntries, unreadableKeys }) {
  const copyKeyPrefix = `${RECOVERY_COPY_PREFIX}${createTimestamp()}/`;
  const copies = {};
  const validState = {};
  for (const stateKey of unreadableKeys) {
    const storageKey = getStorageKey(stateKey);
    copies[copyKeyPrefix + storageKey] = rawEntries[storageKey];
    validState[stateKey] = extractValidPart(stateKey, rawEntries[storageKey]);
  }
  return storage.writeEntries({ ...copies, ...serializeState(validState) });
}
