import { exceedsByteCount } from '../../utils/input/exceedsByteCount';
import { diffRecords } from '../../utils/records/diffRecords';
import { findExceededLimit } from '../../utils/records/findExceededLimit';
import { findRefusalReason } from '../../utils/records/findRefusalReason';
import { MAX_STORED_VALUE_BYTES } from '../../utils/records/limits';
import { isValidStoredValue } from '../../utils/records/validateRecords';
import { pickChangedKeys, pickKeys } from '../pickKeys';
import { RECORD_KEYS, recordsReducer } from '../recordsReducer';
import { deleteAllData, importBackup, undoChange } from '../sharedActions';
import { serializeState } from './serializeState';

const isLimitExempt = action =>
  importBackup.match(action) ||
  (undoChange.match(action) && action.meta.isLimitExempt);

const isValueTooLarge = text => exceedsByteCount(text, MAX_STORED_VALUE_BYTES);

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
  const limitName = isLimitExempt(action)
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
  // Otherwise a free user above a limit could recover no record after Delete all data.
  const undoAction = undoChange(diffs, {
    isLimitExempt: deleteAllData.match(action),
  });
  return { status: 'ready', changes, entries, undoAction };
}
