import fc from 'fast-check';
import { formatHex } from '../../../src/utils/color/hex';
import { calculateDrops } from '../../../src/utils/drops/calculateDrops';
import { distributePercents } from '../../../src/utils/ratios/distributePercents';

const HEXES = ['#FFFFFF', '#000000', '#E60012'];

function calculateForPercents(percents, requestedCount, thinnerRatio = 0) {
  const components = percents.map((percent, index) => ({
    hex: HEXES[index],
    percent,
  }));
  return calculateDrops({ components, requestedCount, thinnerRatio });
}

test('splits an exact ratio without a suggestion', () => {
  expect(calculateForPercents([50, 50], 20)).toMatchObject({
    dropCounts: [10, 10],
    isExact: true,
    suggestedCount: null,
  });
});

test('reports the real total when rounding changes it', () => {
  expect(calculateForPercents([33, 33, 34], 10)).toMatchObject({
    dropCounts: [3, 3, 3],
    paintDropCount: 9,
  });
});

test('gives every paint at least one drop', () => {
  expect(calculateForPercents([99, 1], 10).dropCounts).toEqual([10, 1]);
});

test('measures ΔE 12 for white and black at 99/1 in 10 drops', () => {
  expect(Math.round(calculateForPercents([99, 1], 10).deltaE)).toBe(12);
});

test('adds thinner in proportion to the real paint total', () => {
  expect(calculateForPercents([33, 33, 34], 10, 2)).toMatchObject({
    thinnerDropCount: 18,
    totalDropCount: 27,
  });
});

test('suggests the nearest count whose ΔE is at most 2', () => {
  const byte = fc.integer({ min: 0, max: 255 });
  const hex = fc.record({ r: byte, g: byte, b: byte }).map(formatHex);
  const paint = fc.record({ hex, weight: fc.integer({ min: 1, max: 99 }) });

  fc.assert(
    fc.property(
      fc.array(paint, { minLength: 2, maxLength: 4 }),
      fc.integer({ min: 2, max: 12 }),
      (paints, requestedCount) => {
        const percents = distributePercents(paints.map(({ weight }) => weight));
        const components = paints.map((entry, index) => ({
          hex: entry.hex,
          percent: percents[index],
        }));
        const calculate = count =>
          calculateDrops({
            components,
            requestedCount: count,
            thinnerRatio: 0,
          });
        const { suggestedCount } = calculate(requestedCount);
        fc.pre(suggestedCount !== null);
        const getDistance = count => Math.abs(count - requestedCount);
        const nearerAccurateCounts = Array.from(
          { length: 99 },
          (_, index) => index + 2,
        )
          .filter(count => getDistance(count) < getDistance(suggestedCount))
          .filter(count => calculate(count).deltaE <= 2);

        expect(calculate(suggestedCount).deltaE).toBeLessThanOrEqual(2);
        expect(nearerAccurateCounts).toEqual([]);
      },
    ),
    { seed: 3, numRuns: 100 },
  );
});
