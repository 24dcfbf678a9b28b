'worklet';

import { parseHex } from './hex';
import { LINEAR_VALUE_BY_BYTE } from './srgb';

/** Applies CIELAB's compression to a tristimulus value relative to white. */
function compressTristimulus(value) {
  return value > 216 / 24389
    ? Math.cbrt(value)
    : ((24389 / 27) * value + 16) / 116;
}

/**
 * Converts linear sRGB channels in [0, 1] to CIELAB with a D65 white point.
 *
 * Each row of the sRGB to XYZ matrix, divided by the white point, sums to 1.
 * Writing it relative to green makes a and b exactly 0 for a neutral color.
 */
export function convertLinearRgbToLab(red, green, blue) {
  const redOffset = red - green;
  const blueOffset = blue - green;
  const x = compressTristimulus(
    green + 0.43388734556603975 * redOffset + 0.18988864529646143 * blueOffset,
  );
  const y = compressTristimulus(
    green + 0.2126390058715103 * redOffset + 0.07219231536073371 * blueOffset,
  );
  const z = compressTristimulus(
    green + 0.017750040070973215 * redOffset + 0.8728023390737883 * blueOffset,
  );
  return { l: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

/** Converts integer sRGB channels from 0 to 255 to CIELAB with a D65 white point. */
export function convertSrgbToLab({ r, g, b }) {
  return convertLinearRgbToLab(
    LINEAR_VALUE_BY_BYTE[r],
    LINEAR_VALUE_BY_BYTE[g],
    LINEAR_VALUE_BY_BYTE[b],
  );
}

/** Converts #RRGGBB to CIELAB with a D65 white point. */
export function convertHexToLab(hex) {
  return convertSrgbToLab(parseHex(hex));
}
