import { countCharacters } from '../input/countCharacters';
import { MAX_NOTE_LENGTH, MAX_QUANTITY } from './limits';
import { RECORD_SCHEMAS } from './schemas';
import { findInvalidField } from './validateRecords';

// A note that a backup merge made longer than MAX_NOTE_LENGTH can still be edited, but not extended.
function isNoteTooLong({ before, after }) {
  const oldNote = before?.note ?? '';
  const newNote = after.note ?? '';
  return (
    newNote !== oldNote &&
    countCharacters(newNote) >
      Math.max(MAX_NOTE_LENGTH, countCharacters(oldNote))
  );
}

/**
 * Validates the records that a change creates or updates, so that launch can read every write.
 * @param diffsByCollection The result of diffRecords.
 * @returns {'quantityTooLarge' | 'invalidRecord' | 'noteTooLong' | null}
 */
export function findRefusalReason(diffsByCollection, { isNoteLengthLimited }) {
  for (const [name, diffs] of Object.entries(diffsByCollection)) {
    for (const diff of diffs.filter(({ after }) => after !== null)) {
      if (diff.after.quantity > MAX_QUANTITY) {
        return 'quantityTooLarge';
      }
      if (findInvalidField(diff.after, RECORD_SCHEMAS[name].fields) !== null) {
        return 'invalidRecord';
      }
      if (isNoteLengthLimited && isNoteTooLong(diff)) {
        return 'noteTooLong';
      }
    }
  }
  return null;
}
