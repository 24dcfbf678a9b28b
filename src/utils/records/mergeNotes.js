// Two phones that merge each other's backups hold the same lines in different orders.
function containsNote(note, otherNote) {
  if (note.includes(otherNote)) {
    return true;
  }
  const lines = new Set(note.split('\n'));
  return otherNote.split('\n').every(line => lines.has(line));
}

/** Keeps both notes, unless one contains the other or all of its lines. The result is never truncated. */
export function mergeNotes(firstNote, secondNote) {
  if (containsNote(firstNote, secondNote)) {
    return firstNote;
  }
  return containsNote(secondNote, firstNote)
    ? secondNote
    : `${firstNote}\n${secondNote}`;
}
