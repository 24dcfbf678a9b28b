import { calculateHexDeltaE, roundDeltaE } from '../color/deltaE';
import { mixColors } from '../color/mixColors';
import { calculateSum } from '../collections/calculateSum';
import { TOTAL_PERCENT } from '../ratios/ratioLimits';
import { isValidDropCount } from './dropLimits';

const MAX_ROUNDING_DELTA_E = 2;

function roundDropCounts(components, requestedCount) {
  return components.map(({ percent }) =>
    Math.max(1, Math.round((requestedCount * percent) / TOTAL_PERCENT)),
  );
}

function calculateRoundingDeltaE(components, requestedCount) {
  const dropCounts = roundDropCounts(components, requestedCount);
  const paintDropCount = calculateSum(dropCounts);
  const roundedComponents = components.map(({ hex }, index) => ({
    hex,
    percent: (TOTAL_PERCENT * dropCounts[index]) / paintDropCount,
  }));
  return roundDeltaE(
    calculateHexDeltaE(mixColors(components), mixColors(roundedComponents)),
  );
}

/** Terminates within 99 steps, because every multiple of 100 drops is exact. Ties go to the larger count. */
function findNearestAccurateCount(components, requestedCount) {
  const isAccurate = count =>
    isValidDropCount(count) &&
    calculateRoundingDeltaE(components, count) <= MAX_ROUNDING_DELTA_E;
  for (let distance = 1; ; distance++) {
    const candidates = [requestedCount + distance, requestedCount - distance];
    const count = candidates.find(isAccurate);
    if (count !== undefined) {
      return count;
    }
  }
}

/**
 * Converts [{hex, percent}] to whole drops. Each paint is rounded separately,
 * so paintDropCount can differ from requestedCount. suggestedCount is null
 * unless rounding moves the color by more than ΔE 2.
 */
export function calculateDrops({ components, requestedCount, thinnerRatio }) {
  const dropCounts = roundDropCounts(components, requestedCount);
  const paintDropCount = calculateSum(dropCounts);
  const thinnerDropCount = Math.round(paintDropCount * thinnerRatio);
  const deltaE = calculateRoundingDeltaE(components, requestedCount);
  return {
    dropCounts,
    paintDropCount,
    thinnerDropCount,
    totalDropCount: paintDropCount + thinnerDropCount,
    isExact: components.every(
      ({ percent }, index) =>
        percent * paintDropCount === TOTAL_PERCENT * dropCounts[index],
    ),
    deltaE,
    suggestedCount:
      deltaE > MAX_ROUNDING_DELTA_E
        ? findNearestAccurateCount(components, requestedCount)
        : null,
  };
}
