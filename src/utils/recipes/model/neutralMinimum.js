'worklet';

import { calculateDeltaE } from '../../color/deltaE';
import { formatHex } from '../../color/hex';
import { convertSrgbToLab } from '../../color/lab';
import { convertLinearToSrgb } from '../../color/srgb';
import { findNearestFace } from '../geometry/simplex';

// Offsets of the red and blue channels from a grey, in bytes. Hue changes fastest near 0.
const TINT_SIZES = [1, 2, 3, 4, 5, 7, 10, 16, 24];
const TINT_OFFSETS = [0, ...TINT_SIZES, ...TINT_SIZES.map(size => -size)];
// Tints within about 55 degrees of the target's hue lead to the target itself.
const MAX_HUE_COSINE = 0.6;
// The minimum is narrow in tint and wide in lightness.
const LIGHTNESS_WEIGHT = 0.05;

function clampByte(value) {
  return Math.min(Math.max(Math.round(value), 0), 255);
}

/** Tints a grey, and compensates in green to keep its luma. */
function tintGrey(grey, redOffset, blueOffset) {
  return {
    r: clampByte(grey + redOffset),
    g: clampByte(grey - 0.3 * redOffset - 0.1 * blueOffset),
    b: clampByte(grey + blueOffset),
  };
}

function hasSimilarHue(labA, labB) {
  return (
    labA.a * labB.a + labA.b * labB.b >
    MAX_HUE_COSINE * Math.hypot(labA.a, labA.b) * Math.hypot(labB.a, labB.b)
  );
}

/**
 * CIEDE2000 is not monotonic over long distances: for a vivid blue or purple,
 * a faintly tinted grey scores lower than the colors between the two.
 * @returns {{hex: string, deltaE: number}} The best such grey.
 */
export function findNeutralMinimum({ lab }) {
  const grey = convertLinearToSrgb(((lab.l + 16) / 116) ** 3);
  let best = { rgb: tintGrey(grey, 0, 0), deltaE: Infinity };
  for (const redOffset of TINT_OFFSETS) {
    for (const blueOffset of TINT_OFFSETS) {
      const rgb = tintGrey(grey, redOffset, blueOffset);
      const tintLab = convertSrgbToLab(rgb);
      const deltaE = calculateDeltaE(lab, tintLab);
      if (deltaE < best.deltaE && !hasSimilarHue(lab, tintLab)) {
        best = { rgb, deltaE };
      }
    }
  }
  return { hex: formatHex(best.rgb), deltaE: best.deltaE };
}

/** Returns the weights at which paints come nearest the tint of the log RGB color `grey`. */
export function solveTintWeights(paints, grey) {
  const points = paints.map(({ r, g, b }) => ({
    x: r - g - (grey.r - grey.g),
    y: b - g - (grey.b - grey.g),
    z: LIGHTNESS_WEIGHT * (g - grey.g),
  }));
  const face = findNearestFace(points);
  return points.map(point => face.weights[face.points.indexOf(point)] ?? 0);
}
