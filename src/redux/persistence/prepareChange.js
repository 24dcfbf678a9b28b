import { diffRecords } from '../../utils/records/diffRecords';
import { findExceededLimit } from '../../utils/records/findExceededLimit';
import { findRefusalReason } from '../../utils/records/findRefusalReason';
import { MAX_STORED_VALUE_BYTES } from '../../utils/records/limits';
import { isValidStoredValue } from '../../utils/records/validateRecords';
import { pickChangedKeys, pickKeys } from '../pickKeys';
import { RECORD_KEYS, recordsReducer } from '../recordsReducer';
import { importBackup, undoChange } from '../sharedActions';
import { serializeState } from './serializeState';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isValueTooLarge(text) {
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_STORED_VALUE_BYTES &&
    new TextEncoder().encode(text).length > MAX_STORED_VALUE_BYTES
  );
}

function findChangeRefusal(action, changes, diffs) {
  // An import or an undo combines records of two origins, so it can also join notes and repeat an id.
  const isMerge = importBackup.match(action) || undoChange.match(action);
  const reason = findRefusalReason(diffs, { isNoteLengthLimited: !isMerge });
  if (reason !== null) {
    return reason;
  }
  const isValid = Object.keys(changes)
    .filter(key => isMerge || !(key in diffs))
    .every(key => isValidStoredValue(key, changes[key]));
  return isValid ? null : 'invalidRecord';
}

/**
 * Computes and checks the result of a record action, without side effects.
 * @returns `{status: 'ready', changes, entries, undoAction}`, or commitChange's limitExceeded or refused result.
 */
export function prepareChange(state, action) {
  const nextState = recordsReducer(pickKeys(state, RECORD_KEYS), action);
  const limitName = importBackup.match(action)
    ? null
    : findExceededLimit(state, nextState);
  if (limitName !== null) {
    return { status: 'limitExceeded', limitName };
  }
  const changes = pickChangedKeys(state, nextState);
  const diffs = diffRecords(state, nextState);
  const reason = findChangeRefusal(action, changes, diffs);
  if (reason !== null) {
    return { status: 'refused', reason };
  }
  const entries = serializeState(changes);
  if (Object.values(entries).some(isValueTooLarge)) {
    return { status: 'refused', reason: 'valueTooLarge' };
  }
  return { status: 'ready', changes, entries, undoAction: undoChange(diffs) };
}
