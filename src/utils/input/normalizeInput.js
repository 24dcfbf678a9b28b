/** Converts full-width characters to their ASCII forms and trims the text. */
export function normalizeInput(text) {
  return text.normalize('NFKC').trim();
}
