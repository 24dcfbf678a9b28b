import { formatHex, parseHex } from '../color/hex';
import { convertLinearToSrgb, convertSrgbToLinear } from '../color/srgb';

// JPEG noise lowers the average of a clipped area slightly below 255.
const MIN_CLIPPED_BYTE = 252;
// Below this, one 8-bit step changes a channel's gain by more than 3%.
const MIN_REFERENCE_BYTE = 50;
// In linear RGB. Lamplight of about 3,300 K, with no correction by the camera, reaches this.
const MAX_CHANNEL_RATIO = 5;
// Light varies mostly between amber and blue. A stronger green or magenta tint is paint.
const MAX_TINT_RATIO = 1.4;

function convertHexToLinearChannels(hex) {
  const { r, g, b } = parseHex(hex);
  return [r, g, b].map(convertSrgbToLinear);
}

function isPlausibleCast(hex) {
  const [r, g, b] = convertHexToLinearChannels(hex);
  const channelRatio = Math.max(r, g, b) / Math.min(r, g, b);
  const tintRatio = g / Math.sqrt(r * b);
  return (
    channelRatio <= MAX_CHANNEL_RATIO &&
    Math.max(tintRatio, 1 / tintRatio) <= MAX_TINT_RATIO
  );
}

/**
 * @param {string | null} referenceHex A sampleColor result.
 * @returns {'transparent' | 'clipped' | 'tooDark' | 'tooSaturated' | null}
 *   Why the color cannot serve as a neutral reference, or null if it can.
 */
export function validateReference(referenceHex) {
  if (referenceHex === null) {
    return 'transparent';
  }
  const { r, g, b } = parseHex(referenceHex);
  const maxByte = Math.max(r, g, b);
  if (maxByte >= MIN_CLIPPED_BYTE) {
    return 'clipped';
  }
  if (maxByte < MIN_REFERENCE_BYTE) {
    return 'tooDark';
  }
  return isPlausibleCast(referenceHex) ? null : 'tooSaturated';
}

/**
 * Scales each linear channel of `hex` by the gain that makes `referenceHex` neutral.
 * The reference keeps its luminance, since its true lightness is unknown.
 * @param {string} referenceHex A color that validateReference accepts.
 */
export function correctWhiteBalance(hex, referenceHex) {
  const reference = convertHexToLinearChannels(referenceHex);
  const luminance =
    0.2126 * reference[0] + 0.7152 * reference[1] + 0.0722 * reference[2];
  const [r, g, b] = convertHexToLinearChannels(hex).map((value, index) =>
    convertLinearToSrgb((value * luminance) / reference[index]),
  );
  return formatHex({ r, g, b });
}
