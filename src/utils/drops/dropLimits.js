export const DROP_COUNT_RANGE = { min: 2, max: 999 };

export const isValidDropCount = dropCount =>
  Number.isInteger(dropCount) &&
  dropCount >= DROP_COUNT_RANGE.min &&
  dropCount <= DROP_COUNT_RANGE.max;

/** Parts of thinner for one part of paint. */
export const THINNER_RATIOS = [0, 0.5, 1, 1.5, 2];

export const AMOUNT_UNITS = ['drops', 'ml'];
