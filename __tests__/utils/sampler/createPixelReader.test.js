import { createPixelReader } from '../../../src/utils/sampler/createPixelReader';

function readSinglePixel(bytes, pixelFormat) {
  const { buffer } = Uint8Array.from(bytes);
  return createPixelReader({ buffer, width: 1, height: 1, pixelFormat })(0, 0);
}

test.each([
  ['RGBA', [10, 20, 30, 255]],
  ['BGRA', [30, 20, 10, 255]],
  ['ARGB', [255, 10, 20, 30]],
  ['ABGR', [255, 30, 20, 10]],
  ['RGBX', [10, 20, 30, 0]],
  ['BGRX', [30, 20, 10, 0]],
  ['XRGB', [0, 10, 20, 30]],
  ['XBGR', [0, 30, 20, 10]],
  ['RGB', [10, 20, 30]],
  ['BGR', [30, 20, 10]],
])('reads the %s channel order', (pixelFormat, bytes) => {
  expect(readSinglePixel(bytes, pixelFormat)).toEqual({
    r: 10,
    g: 20,
    b: 30,
    alpha: 255,
  });
});

test('converts premultiplied alpha to straight alpha', () => {
  expect(readSinglePixel([40, 20, 10, 51], 'RGBA')).toEqual({
    r: 200,
    g: 100,
    b: 50,
    alpha: 51,
  });
});

test('reads a fully transparent pixel as zeros', () => {
  expect(readSinglePixel([0, 0, 0, 0], 'RGBA')).toEqual({
    r: 0,
    g: 0,
    b: 0,
    alpha: 0,
  });
});

test('rejects an unknown pixel format', () => {
  expect(() => readSinglePixel([0, 0, 0, 0], 'unknown')).toThrow(
    'Unsupported pixelFormat: unknown',
  );
});

test('rejects a buffer whose length does not match the size', () => {
  expect(() => readSinglePixel([0, 0, 0, 0], 'RGB')).toThrow(
    'buffer has 4 bytes, expected 3',
  );
});
