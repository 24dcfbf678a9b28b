import { lab65 } from 'culori';
import fc from 'fast-check';
import { convertHexToLab } from '../../../src/utils/color/lab';
import { greyHexArbitrary, hexArbitrary } from '../../support/colorArbitraries';

test('agrees with the D65 CIELAB of culori', () => {
  fc.assert(
    fc.property(hexArbitrary, hex => {
      const { l, a, b } = lab65(hex);
      expect(convertHexToLab(hex)).toEqual({
        l: expect.closeTo(l, 8),
        a: expect.closeTo(a, 8),
        b: expect.closeTo(b, 8),
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('gives a grey no chroma at all', () => {
  fc.assert(
    fc.property(greyHexArbitrary, hex => {
      expect(convertHexToLab(hex)).toMatchObject({ a: 0, b: 0 });
    }),
    { seed: 1 },
  );
});
