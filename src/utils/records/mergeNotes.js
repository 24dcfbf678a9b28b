/** Keeps both notes, unless one contains the other. The result is never truncated. */
export function mergeNotes(firstNote, secondNote) {
  if (firstNote.includes(secondNote)) {
    return firstNote;
  }
  return secondNote.includes(firstNote)
    ? secondNote
    : `${firstNote}\n${secondNote}`;
}
