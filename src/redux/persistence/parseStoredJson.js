/** @returns The parsed value, or null when text is missing or not JSON. */
export function parseStoredJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
