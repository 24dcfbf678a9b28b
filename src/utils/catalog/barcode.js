import { normalizeInput } from '../input/normalizeInput';

const SEPARATORS = /[\s\-\u2010-\u2015\u2212ー]/g;
const BARCODE_PATTERN = /^(\d{8}|\d{12,13})$/;
const UPC_A_LENGTH = 12;

/** GS1 weights the digits 1, 3, 1, ... from the right; a valid sum is a multiple of 10. */
function hasValidCheckDigit(digits) {
  const weightedSum = Array.from(digits)
    .reverse()
    .reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/**
 * Normalizes a scanned or typed EAN-8, UPC-A or EAN-13 code. UPC-A becomes EAN-13.
 * @returns {string | null} 8 or 13 digits, or null for a wrong length or check digit.
 */
export function normalizeBarcode(text) {
  const digits = normalizeInput(text).replace(SEPARATORS, '');
  if (!BARCODE_PATTERN.test(digits) || !hasValidCheckDigit(digits)) {
    return null;
  }
  return digits.length === UPC_A_LENGTH ? `0${digits}` : digits;
}
