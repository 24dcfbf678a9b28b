import fc from 'fast-check';
import {
  calculateLoupeCenter,
  isPointOnLoupe,
  LOUPE_DIAMETER,
} from '../../../src/utils/sampler/loupeGeometry';

const VIEW_SIZE = { width: 288, height: 260 };
const RADIUS = LOUPE_DIAMETER / 2;
const crosshairArbitrary = fc.record({
  x: fc.integer({ min: 0, max: VIEW_SIZE.width }),
  y: fc.integer({ min: 0, max: VIEW_SIZE.height }),
});

test('places the loupe directly above the crosshair where it fits', () => {
  expect(calculateLoupeCenter({ x: 100, y: 200 }, VIEW_SIZE)).toEqual({
    x: 100,
    y: 110,
  });
});

test('keeps the loupe inside the view', () => {
  fc.assert(
    fc.property(crosshairArbitrary, crosshair => {
      const { x, y } = calculateLoupeCenter(crosshair, VIEW_SIZE);
      const edgeDistance = Math.min(
        x,
        y,
        VIEW_SIZE.width - x,
        VIEW_SIZE.height - y,
      );
      expect(edgeDistance).toBeGreaterThanOrEqual(RADIUS);
    }),
    { seed: 4 },
  );
});

test('keeps the loupe clear of a fingertip on the crosshair', () => {
  fc.assert(
    fc.property(crosshairArbitrary, crosshair => {
      const { x, y } = calculateLoupeCenter(crosshair, VIEW_SIZE);
      expect(Math.hypot(x - crosshair.x, y - crosshair.y)).toBeGreaterThan(
        RADIUS + 22,
      );
    }),
    { seed: 4 },
  );
});

test.each([
  ['the crosshair', { x: 110, y: 210 }, true],
  ['the loupe', { x: 140, y: 110 }, true],
  ['the image', { x: 200, y: 200 }, false],
])('hit-tests a touch on %s', (_, point, expectedResult) => {
  expect(isPointOnLoupe(point, { x: 100, y: 200 }, VIEW_SIZE)).toBe(
    expectedResult,
  );
});
