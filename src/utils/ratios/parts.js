import { normalizeInput } from '../input/normalizeInput';
import { parseNumberInput } from '../input/parseNumberInput';

export const PART_RANGE = { min: 0.1, max: 999, isInteger: false };

const PART_SEPARATOR = /[\s:∶;/+%対对對比대]+|to|(?<=\d)-(?=\d)/i;
const COMMA = /[,、]/;

// A ratio has at least two parts, so a comma is a decimal comma only beside another separator.
function splitParts(text) {
  const partTexts = text.split(PART_SEPARATOR).filter(Boolean);
  return partTexts.length === 1
    ? partTexts[0].split(COMMA).filter(Boolean)
    : partTexts;
}

/**
 * Parses a ratio such as "7:2:1" that has one part for each of paintCount paints.
 * @returns {{parts: number[] | null, error: 'invalidPart' | 'wrongCount' | null}}
 *   Both are null for empty text.
 */
export function parseParts(text, paintCount) {
  const partTexts = splitParts(normalizeInput(text));
  if (partTexts.length === 0) {
    return { parts: null, error: null };
  }
  const parts = partTexts.map(
    partText => parseNumberInput(partText, PART_RANGE).value,
  );
  if (parts.includes(null)) {
    return { parts: null, error: 'invalidPart' };
  }
  return parts.length === paintCount
    ? { parts, error: null }
    : { parts: null, error: 'wrongCount' };
}
