import { formatHex } from '../color/hex';
import { convertLinearToSrgb, convertSrgbToLinear } from '../color/srgb';
import { clampValue } from './clampValue';

export const SAMPLE_SIZE = 5;

/**
 * Reads the `size`×`size` pixels around `center`, row by row.
 * A position outside the image repeats the nearest edge pixel.
 * @param {number} size An odd number.
 */
export function readPixelArea(image, center, size) {
  const radius = (size - 1) / 2;
  const pixels = [];
  for (let y = center.y - radius; y <= center.y + radius; y++) {
    for (let x = center.x - radius; x <= center.x + radius; x++) {
      pixels.push(
        image.readPixel(
          clampValue(x, 0, image.width - 1),
          clampValue(y, 0, image.height - 1),
        ),
      );
    }
  }
  return pixels;
}

/**
 * Averages the 5×5 pixels around `center` in linear RGB, weighted by alpha.
 * @returns {string | null} #RRGGBB, or null if every pixel is transparent.
 */
export function sampleColor(image, center) {
  const sum = { r: 0, g: 0, b: 0, alpha: 0 };
  for (const { r, g, b, alpha } of readPixelArea(image, center, SAMPLE_SIZE)) {
    sum.r += convertSrgbToLinear(r) * alpha;
    sum.g += convertSrgbToLinear(g) * alpha;
    sum.b += convertSrgbToLinear(b) * alpha;
    sum.alpha += alpha;
  }
  if (sum.alpha === 0) {
    return null;
  }
  return formatHex({
    r: convertLinearToSrgb(sum.r / sum.alpha),
    g: convertLinearToSrgb(sum.g / sum.alpha),
    b: convertLinearToSrgb(sum.b / sum.alpha),
  });
}
