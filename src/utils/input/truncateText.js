/** Returns the first maxLength characters, counted as in countCharacters. */
export function truncateText(text, maxLength) {
  return Array.from(text.normalize('NFC')).slice(0, maxLength).join('');
}
