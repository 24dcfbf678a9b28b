import { parseHex } from '../../../src/utils/color/hex';

// A raster is `{width, height, readPixel(x, y)}`, the shape that the sampler reads.

export const QUADRANT_HEXES = ['#C03020', '#30A040', '#2040B0', '#D0C030'];
export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** @param {(x: number, y: number) => string} getHex Returns an opaque pixel's color. */
export function createRaster(width, height, getHex) {
  const readPixel = (x, y) => ({ ...parseHex(getHex(x, y)), alpha: 255 });
  return { width, height, readPixel };
}

/** Fills the quadrants with `hexes` in reading order. */
export function createQuadrantRaster(width, height, hexes = QUADRANT_HEXES) {
  return createRaster(
    width,
    height,
    (x, y) => hexes[(x < width / 2 ? 0 : 1) + (y < height / 2 ? 0 : 2)],
  );
}

/** Packs a raster's pixels in the byte order that `pixelFormat` names. Padding (X) is 0. */
export function packPixels({ width, height, readPixel }, pixelFormat = 'RGBA') {
  const bytes = new Uint8Array(width * height * pixelFormat.length);
  for (let index = 0; index < width * height; index++) {
    const { r, g, b, alpha } = readPixel(
      index % width,
      Math.floor(index / width),
    );
    const byteByChannel = { R: r, G: g, B: b, A: alpha, X: 0 };
    bytes.set(
      [...pixelFormat].map(channel => byteByChannel[channel]),
      index * pixelFormat.length,
    );
  }
  return bytes;
}

// The Exif standard's table: the visual sides on which stored row 0 and column 0 lie.
const SIDES_BY_ORIENTATION = {
  1: ['top', 'left'],
  2: ['top', 'right'],
  3: ['bottom', 'right'],
  4: ['bottom', 'left'],
  5: ['left', 'top'],
  6: ['right', 'top'],
  7: ['right', 'bottom'],
  8: ['left', 'bottom'],
};

/** Returns the pixels that a camera stores for an upright scene under an EXIF orientation. */
export function createStoredRaster({ width, height, readPixel }, orientation) {
  const sides = SIDES_BY_ORIENTATION[orientation];
  const isTransposed = ['left', 'right'].includes(sides[0]);
  return {
    width: isTransposed ? height : width,
    height: isTransposed ? width : height,
    readPixel(column, row) {
      const [x, y] = isTransposed ? [row, column] : [column, row];
      return readPixel(
        sides.includes('right') ? width - 1 - x : x,
        sides.includes('bottom') ? height - 1 - y : y,
      );
    },
  };
}
