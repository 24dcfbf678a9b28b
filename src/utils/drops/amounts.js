import { parseNumberInput } from '../input/parseNumberInput';
import { DROP_COUNT_RANGE, isValidDropCount } from './dropLimits';

const ML_RANGE = { min: 0, max: Infinity, isInteger: false };

// Removes binary floating-point error: 0.075 / 0.05 is 1.4999999999999998.
const removeFloatError = value => Number(value.toFixed(9));

export function convertDropsToMl(dropCount, dropMl) {
  return removeFloatError(dropCount * dropMl);
}

/** Formats dropCount in ml with two decimals. */
export function formatMl(dropCount, dropMl) {
  const hundredths = Math.round(removeFloatError(dropCount * dropMl * 100));
  return (hundredths / 100).toFixed(2);
}

/** Formats dropCount as the amount field shows it in unit, 'drops' or 'ml'. */
export function formatAmount(dropCount, { unit, dropMl }) {
  return unit === 'ml' ? formatMl(dropCount, dropMl) : String(dropCount);
}

/**
 * Parses an amount typed in unit, 'drops' or 'ml'.
 * @returns {{dropCount: number | null, isInvalid: boolean}} Empty text is not invalid.
 */
export function parseAmount(text, { unit, dropMl }) {
  if (unit === 'drops') {
    const { value, isInvalid } = parseNumberInput(text, DROP_COUNT_RANGE);
    return { dropCount: value, isInvalid };
  }
  const { value, isInvalid } = parseNumberInput(text, ML_RANGE);
  if (value === null) {
    return { dropCount: null, isInvalid };
  }
  // The range applies to the rounded count, because formatMl rounds: 999 drops of 0.033 ml show as 32.97.
  const dropCount = Math.round(removeFloatError(value / dropMl));
  return isValidDropCount(dropCount)
    ? { dropCount, isInvalid: false }
    : { dropCount: null, isInvalid: true };
}
