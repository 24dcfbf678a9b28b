import fc from 'fast-check';
import {
  centerViewport,
  convertPixelToPoint,
  convertPointToPixel,
  createFitViewport,
  panViewport,
  zoomViewport,
} from '../../../src/utils/sampler/viewport';

const LAYOUT = {
  imageSize: { width: 1600, height: 1200 },
  viewSize: { width: 400, height: 500 },
};
const FIT_VIEWPORT = createFitViewport(LAYOUT);
const VIEW_CENTER = { x: 200, y: 250 };

function zoomAtCenter(factor) {
  return zoomViewport(
    FIT_VIEWPORT,
    { factor, focalPoint: VIEW_CENTER },
    LAYOUT,
  );
}

test('fits and centers the whole image', () => {
  expect(FIT_VIEWPORT).toMatchObject({ scale: 0.25, y: 100 });
});

test('keeps the pixel under the focal point while zooming', () => {
  const focalPoint = { x: 120.1, y: 240.1 };

  const viewport = zoomViewport(
    FIT_VIEWPORT,
    { factor: 6, focalPoint },
    LAYOUT,
  );

  expect(convertPointToPixel(focalPoint, viewport, LAYOUT)).toEqual({
    x: 480,
    y: 560,
  });
});

test.each([
  [0.1, 0.25],
  [100, 4],
])('limits the zoom factor %d to the scale %d', (factor, expectedScale) => {
  expect(zoomAtCenter(factor).scale).toBe(expectedScale);
});

test("stops panning at the image's edges", () => {
  const viewport = panViewport(zoomAtCenter(4), { x: 9999, y: -9999 }, LAYOUT);

  expect(viewport).toEqual({ scale: 1, x: 0, y: -700 });
});

test('maps a point beside the image to the nearest pixel', () => {
  expect(convertPointToPixel({ x: 400, y: 10 }, FIT_VIEWPORT, LAYOUT)).toEqual({
    x: 1599,
    y: 0,
  });
});

test('maps a point outside the view to a visible pixel', () => {
  expect(
    convertPointToPixel({ x: -300, y: 250 }, zoomAtCenter(4), LAYOUT),
  ).toEqual({ x: 600, y: 600 });
});

test('centers a pixel', () => {
  const pixel = { x: 1000, y: 400 };

  const viewport = centerViewport(zoomAtCenter(8), pixel, LAYOUT);

  expect(convertPixelToPoint(pixel, viewport)).toEqual(VIEW_CENTER);
});

test('the crosshair is drawn on the touched pixel at any zoom and pan', () => {
  const viewPoint = fc.record({
    x: fc.integer({ min: 0, max: 400 }),
    y: fc.integer({ min: 0, max: 500 }),
  });
  const factor = fc.double({ min: 2, max: 16, noNaN: true });

  fc.assert(
    fc.property(factor, viewPoint, viewPoint, (zoomFactor, delta, touch) => {
      const viewport = panViewport(zoomAtCenter(zoomFactor), delta, LAYOUT);
      const crosshair = convertPixelToPoint(
        convertPointToPixel(touch, viewport, LAYOUT),
        viewport,
      );
      const maxDistance = viewport.scale / 2 + 1e-9;
      expect(Math.abs(crosshair.x - touch.x)).toBeLessThan(maxDistance);
      expect(Math.abs(crosshair.y - touch.y)).toBeLessThan(maxDistance);
    }),
    { seed: 4 },
  );
});
