import { convertLrgbToRgb, formatHex, lrgb } from 'culori';

// Linear RGB gains that keep the luminance of a neutral color, as auto exposure does.
const WARM_GAINS = { r: 1.25, g: 0.9648, b: 0.6125 };

/** Returns the color that a camera records for `hex` under a warm lamp. */
export function applyWarmCast(hex) {
  const { r, g, b } = lrgb(hex);
  const castColor = convertLrgbToRgb({
    r: r * WARM_GAINS.r,
    g: g * WARM_GAINS.g,
    b: b * WARM_GAINS.b,
  });
  return formatHex(castColor).toUpperCase();
}
