import { sampleColor } from '../../../src/utils/sampler/sampleColor';
import { createRaster } from '../../support/images/rasters';

const CENTER = { x: 4, y: 4 };
const TRANSPARENT_PIXEL = { r: 0, g: 0, b: 0, alpha: 0 };

test('reads nothing outside the 5×5 area', () => {
  const image = createRaster(9, 9, (x, y) =>
    Math.abs(x - 4) <= 2 && Math.abs(y - 4) <= 2 ? '#336699' : '#FFFFFF',
  );

  expect(sampleColor(image, CENTER)).toBe('#336699');
});

test('averages in linear RGB', () => {
  const image = createRaster(9, 9, x => (x === 6 ? '#FFFFFF' : '#000000'));

  // Linear 0.2 is sRGB 124. An average of the bytes would be 51.
  expect(sampleColor(image, CENTER)).toBe('#7C7C7C');
});

test.each([
  [0, 0],
  [8, 0],
  [0, 8],
  [8, 8],
])('repeats the edge pixels at the corner %i, %i', (cornerX, cornerY) => {
  const image = createRaster(9, 9, (x, y) =>
    x === cornerX && y === cornerY ? '#FFFFFF' : '#000000',
  );

  // The corner fills 9 of 25 positions, and linear 0.36 is sRGB 162.
  expect(sampleColor(image, { x: cornerX, y: cornerY })).toBe('#A2A2A2');
});

test('samples an image of one pixel', () => {
  const image = createRaster(1, 1, () => '#123456');

  expect(sampleColor(image, { x: 0, y: 0 })).toBe('#123456');
});

test('gives transparent pixels no weight', () => {
  const readPixel = x =>
    x < 4 ? TRANSPARENT_PIXEL : { r: 200, g: 100, b: 50, alpha: 128 };

  expect(sampleColor({ width: 9, height: 9, readPixel }, CENTER)).toBe(
    '#C86432',
  );
});

test('returns null for a fully transparent area', () => {
  const image = { width: 9, height: 9, readPixel: () => TRANSPARENT_PIXEL };

  expect(sampleColor(image, CENTER)).toBeNull();
});
