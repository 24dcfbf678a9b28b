import fc from 'fast-check';
import { calculateHexDeltaE } from '../../../src/utils/color/deltaE';
import { formatHex } from '../../../src/utils/color/hex';
import {
  correctWhiteBalance,
  validateReference,
} from '../../../src/utils/sampler/whiteBalance';
import { applyWarmCast } from '../../support/images/applyWarmCast';

// Above 225 the cast clips the red channel, which no correction can restore.
const unclippedByte = fc.integer({ min: 0, max: 225 });
const unclippedHex = fc
  .record({ r: unclippedByte, g: unclippedByte, b: unclippedByte })
  .map(formatHex);

describe('correctWhiteBalance', () => {
  test('the synthetic cast shifts a blue-grey by more than ΔE 9', () => {
    expect(
      calculateHexDeltaE('#7C8B96', applyWarmCast('#7C8B96')),
    ).toBeGreaterThan(9);
  });

  test.each([
    ['white paper', '#E0E0E0'],
    ['a grey card', '#777777'],
  ])('%s as the reference brings the cast under ΔE 1', (_, neutralHex) => {
    const referenceHex = applyWarmCast(neutralHex);

    fc.assert(
      fc.property(unclippedHex, hex => {
        const correctedHex = correctWhiteBalance(
          applyWarmCast(hex),
          referenceHex,
        );
        expect(calculateHexDeltaE(hex, correctedHex)).toBeLessThan(1);
      }),
      { seed: 4, numRuns: 300 },
    );
  });

  test('makes the reference neutral', () => {
    expect(correctWhiteBalance('#E6D2AA', '#E6D2AA')).toMatch(/^#(..)\1\1$/);
  });

  test('changes nothing when the reference is neutral', () => {
    expect(correctWhiteBalance('#4B5320', '#C8C8C8')).toBe('#4B5320');
  });
});

describe('validateReference', () => {
  test.each([
    ['#E6D2AA', null],
    ['#777777', null],
    ['#E0B080', null],
    ['#B4C4E0', null],
    ['#FFFFFF', 'clipped'],
    ['#FEE0B0', 'clipped'],
    ['#1C1A18', 'tooDark'],
    ['#000000', 'tooDark'],
    ['#C03020', 'tooSaturated'],
    ['#808000', 'tooSaturated'],
    ['#62663D', 'tooSaturated'],
    [null, 'transparent'],
  ])('returns for %s the reason %s', (hex, expectedReason) => {
    expect(validateReference(hex)).toBe(expectedReason);
  });
});
