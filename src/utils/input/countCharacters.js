/** Counts Unicode code points after composition, so 𠮷 and a decomposed 가 are 1 each. */
export function countCharacters(text) {
  return Array.from(text.normalize('NFC')).length;
}
