import { normalizeInput } from './normalizeInput';

// A Japanese keyboard types its comma as 、 and its period as 。.
const DECIMAL_SEPARATOR = /[,、。]/;
const NUMBER_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number within the inclusive range [min, max].
 * @returns {{value: number | null, isInvalid: boolean}}
 *   value is null for empty or invalid text; empty text is not invalid.
 */
export function parseNumberInput(text, { min, max, isInteger = true }) {
  const normalizedText = normalizeInput(text).replace(DECIMAL_SEPARATOR, '.');
  if (normalizedText === '') {
    return { value: null, isInvalid: false };
  }
  const value = Number(normalizedText);
  // "1,000" uses a thousands separator, and must not be read as the integer 1.
  const hasValidPrecision =
    !isInteger || (Number.isInteger(value) && !/\.\d{3}/.test(normalizedText));
  const isValid =
    NUMBER_PATTERN.test(normalizedText) &&
    hasValidPrecision &&
    value >= min &&
    value <= max;
  return { value: isValid ? value : null, isInvalid: !isValid };
}
