import fc from 'fast-check';
import {
  calculateSliceAngles,
  getSlicePath,
} from '../../../src/utils/statistics/donutGeometry';

test('slices are visible, do not overlap and complete one turn', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 2500 }), {
        minLength: 1,
        maxLength: 13,
      }),
      counts => {
        let previousEndDegrees = 0;
        for (const { startDegrees, sweepDegrees } of calculateSliceAngles(
          counts,
        )) {
          expect(startDegrees).toBeGreaterThan(previousEndDegrees);
          expect(sweepDegrees).toBeGreaterThan(1);
          previousEndDegrees = startDegrees + sweepDegrees;
        }
        expect(previousEndDegrees).toBeGreaterThan(355);
        expect(previousEndDegrees).toBeLessThan(360);
      },
    ),
    { seed: 3 },
  );
});

test('three times the count gives about three times the angle', () => {
  const [larger, smaller] = calculateSliceAngles([30, 10]);

  expect(larger.sweepDegrees / smaller.sweepDegrees).toBeCloseTo(3, 1);
});

test('a quarter slice runs clockwise from the top to the right', () => {
  expect(getSlicePath({ startDegrees: 0, sweepDegrees: 90 })).toBe(
    'M 50.00 1.00 A 49 49 0 0 1 99.00 50.00 L 83.00 50.00 A 33 33 0 0 0 50.00 17.00 Z',
  );
});

test('a slice above 180 degrees uses the large arcs', () => {
  expect(getSlicePath({ startDegrees: 0, sweepDegrees: 270 })).toMatch(
    /A 49 49 0 1 1 .* A 33 33 0 1 0/,
  );
});
