import { exceedsNoteLimit } from './exceedsNoteLimit';
import { MAX_QUANTITY } from './limits';
import { RECORD_SCHEMAS } from './schemas';
import { findInvalidField } from './validateRecords';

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
      if (
        isNoteLengthLimited &&
        exceedsNoteLimit(diff.before?.note, diff.after.note)
      ) {
        return 'noteTooLong';
      }
    }
  }
  return null;
}
