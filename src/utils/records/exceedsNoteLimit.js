import { countCharacters } from '../input/countCharacters';
import { MAX_NOTE_LENGTH } from './limits';

/** A note that a backup merge made longer than MAX_NOTE_LENGTH can still be edited, but not extended. */
export function exceedsNoteLimit(oldNote = '', newNote = '') {
  return (
    newNote !== oldNote &&
    countCharacters(newNote) >
      Math.max(MAX_NOTE_LENGTH, countCharacters(oldNote))
  );
}
