import { calculateSum } from '../collections/calculateSum';
import { MIN_PERCENT, TOTAL_PERCENT } from './ratioLimits';

/**
 * Splits totalPercent into integers of at least 1, in proportion to weights.
 * The last entry takes the rounding leftover: [1, 1, 1] gives [33, 33, 34].
 * @param {number[]} weights Positive numbers, at most totalPercent of them.
 */
export function distributePercents(weights, totalPercent = TOTAL_PERCENT) {
  const totalWeight = calculateSum(weights);
  let remainingPercent = totalPercent;
  const percents = weights.slice(0, -1).map((weight, index) => {
    const reservedPercent = (weights.length - 1 - index) * MIN_PERCENT;
    const percent = Math.min(
      Math.max(Math.round((totalPercent * weight) / totalWeight), MIN_PERCENT),
      remainingPercent - reservedPercent,
    );
    remainingPercent -= percent;
    return percent;
  });
  return [...percents, remainingPercent];
}
