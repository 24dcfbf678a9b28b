'worklet';

/** Applies the inverse sRGB transfer function (IEC 61966-2-1) to a value in [0, 1]. */
function decodeSrgb(encodedValue) {
  return encodedValue <= 0.04045
    ? encodedValue / 12.92
    : Math.pow((encodedValue + 0.055) / 1.055, 2.4);
}

export const LINEAR_VALUE_BY_BYTE = Array.from({ length: 256 }, (_, byte) =>
  decodeSrgb(byte / 255),
);

/** Converts an integer sRGB channel from 0 to 255 to a linear value in [0, 1]. */
export function convertSrgbToLinear(byte) {
  return LINEAR_VALUE_BY_BYTE[byte];
}

/** Converts a linear value to the nearest sRGB channel, clamped to 0 to 255. */
export function convertLinearToSrgb(linearValue) {
  if (linearValue <= 0) {
    return 0;
  }
  if (linearValue >= 1) {
    return 255;
  }
  const encodedValue =
    linearValue <= 0.0031308
      ? linearValue * 12.92
      : 1.055 * Math.pow(linearValue, 1 / 2.4) - 0.055;
  return Math.round(encodedValue * 255);
}
