import { differenceCiede2000, lab65 } from 'culori';
import fc from 'fast-check';
import {
  calculateDeltaE,
  calculateHexDeltaE,
  roundDeltaE,
} from '../../../src/utils/color/deltaE';
import { greyHexArbitrary, hexArbitrary } from '../../support/colorArbitraries';
import { SHARMA_PAIRS } from '../../support/sharmaPairs';

const calculateExpectedDeltaE = differenceCiede2000();

function createLabArbitrary(minHue, maxHue) {
  return fc
    .record({
      l: fc.integer({ min: 0, max: 100 }),
      c: fc.integer({ min: 1, max: 120 }),
      h: fc.integer({ min: minHue, max: maxHue }),
    })
    .map(lch => lab65({ mode: 'lch65', ...lch }));
}

test.each(SHARMA_PAIRS)(
  'matches the published pair (%d, %d, %d) and (%d, %d, %d) in both directions',
  (lA, aA, bA, lB, aB, bB, expected) => {
    const labA = { l: lA, a: aA, b: bA };
    const labB = { l: lB, a: aB, b: bB };

    expect(calculateDeltaE(labA, labB)).toBeCloseTo(expected, 4);
    expect(calculateDeltaE(labB, labA)).toBeCloseTo(expected, 4);
  },
);

test.each([
  ['any two colors', hexArbitrary, hexArbitrary],
  ['a grey and a color', greyHexArbitrary, hexArbitrary],
  ['two greys', greyHexArbitrary, greyHexArbitrary],
])('agrees with culori for %s', (_, arbitraryA, arbitraryB) => {
  fc.assert(
    fc.property(arbitraryA, arbitraryB, (hexA, hexB) => {
      const expected = calculateExpectedDeltaE(hexA, hexB);
      expect(calculateHexDeltaE(hexA, hexB)).toBeCloseTo(expected, 6);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('agrees with culori where the hue wraps around 360 degrees', () => {
  fc.assert(
    fc.property(
      createLabArbitrary(0, 85),
      createLabArbitrary(275, 360),
      (labA, labB) => {
        const expected = calculateExpectedDeltaE(labA, labB);
        // The formula has a known step of about 1e-4 at a mean hue of exactly 0.
        expect(calculateDeltaE(labA, labB)).toBeCloseTo(expected, 3);
        expect(calculateDeltaE(labB, labA)).toBeCloseTo(expected, 3);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('is 0 between a color and itself', () => {
  fc.assert(
    fc.property(hexArbitrary, hex => calculateHexDeltaE(hex, hex) === 0),
    { seed: 1 },
  );
});

test('rounds to one decimal', () => {
  expect([0.04, 0.96, 12.349].map(roundDeltaE)).toEqual([0, 1, 12.3]);
});
