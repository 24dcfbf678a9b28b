import fc from 'fast-check';
import { calculateSum } from '../../../src/utils/collections/calculateSum';
import { distributePercents } from '../../../src/utils/ratios/distributePercents';

test.each([
  { parts: [1, 1], expected: [50, 50] },
  { parts: [2, 1], expected: [67, 33] },
  { parts: [3, 1], expected: [75, 25] },
  { parts: [1, 1, 1], expected: [33, 33, 34] },
  { parts: [7, 2, 1], expected: [70, 20, 10] },
  { parts: [999, 1, 1], expected: [98, 1, 1] },
])('converts $parts to $expected', ({ parts, expected }) => {
  expect(distributePercents(parts)).toEqual(expected);
});

test('always returns integers of at least 1 with the requested total', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 999 }), {
        minLength: 1,
        maxLength: 4,
      }),
      fc.integer({ min: 4, max: 100 }),
      (weights, totalPercent) => {
        const percents = distributePercents(weights, totalPercent);

        expect(calculateSum(percents)).toBe(totalPercent);
        expect(percents.every(Number.isInteger)).toBe(true);
        expect(Math.min(...percents)).toBeGreaterThanOrEqual(1);
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});
