/*
 * CIEDE2000 is ΔE² = (ΔL/SL)² + x² + y² + RT·x·y, where x = ΔC'/SC and y = ΔH'/SH.
 * These inequalities give a lower bound that needs no trigonometry. C is the mean chroma.
 *
 * 1. SL ≤ 1 + 0.015·|mean L − 50|.
 * 2. x² + y² + RT·x·y ≥ (1 − |RT|/2)·(x² + y²), where |RT| = RC·sin 2Δθ.
 * 3. SH ≤ SC and ΔC'² + ΔH'² = Δa'² + Δb² ≥ Δa² + Δb², so x² + y² ≥ (Δa² + Δb²)/SC².
 * 4. SC and RC increase with the mean C', which is at most (1 + G)·C ≤ min(1.5·C, C + 6.5).
 * 5. Δθ decreases with the distance of the mean h' from 275°. Scaling a by 1 + G turns a hue
 *    by less than 11.6°, so the unscaled hues locate the mean h', unless they are nearly opposite.
 */

const MAX_SRGB_CHROMA = 134;
const BLUE_HUE = 275;
// The turn of inequality 5, and the truncation of hues and of their mean to whole degrees.
const MAX_HUE_ERROR = 14;
const RADIANS_PER_DEGREE = Math.PI / 180;

function calculateChromaFactors(chromaLimit) {
  const adjustedChroma = Math.min(1.5 * chromaLimit, chromaLimit + 6.5);
  const chromaPower = adjustedChroma ** 7;
  return {
    weight: 1 / (1 + 0.045 * adjustedChroma) ** 2,
    halfRotationScale: Math.sqrt(chromaPower / (chromaPower + 25 ** 7)),
  };
}

function calculateMaxRotationSine(meanHue) {
  const offset = Math.abs(meanHue - BLUE_HUE);
  const distance = Math.max(Math.min(offset, 360 - offset) - MAX_HUE_ERROR, 0);
  return Math.sin(60 * RADIANS_PER_DEGREE * Math.exp(-((distance / 25) ** 2)));
}

// Entry n holds for every mean chroma below n + 1.
const CHROMA_FACTORS = Array.from({ length: MAX_SRGB_CHROMA + 1 }, (_, index) =>
  calculateChromaFactors(index + 1),
);
const ROTATION_SINES = Array.from({ length: 360 }, (_, hue) =>
  calculateMaxRotationSine(hue),
);

/** Adds the chroma and the hue in whole degrees, which calculateSquaredChromaticBound reads. */
export function addChromaAndHue({ l, a, b }) {
  const hue = Math.floor(Math.atan2(b, a) / RADIANS_PER_DEGREE + 360) % 360;
  return { l, a, b, chroma: Math.sqrt(a * a + b * b), hue };
}

/** Returns a lower bound of the lightness term (ΔL/SL)². */
export function calculateSquaredLightnessBound(lightnessA, lightnessB) {
  const scale = 1 + 0.015 * Math.abs((lightnessA + lightnessB) / 2 - 50);
  return ((lightnessA - lightnessB) / scale) ** 2;
}

/** Returns a lower bound of the chroma, hue and rotation terms of two sRGB colors. */
export function calculateSquaredChromaticBound(colorA, colorB) {
  const { hue: hueA } = colorA;
  const { hue: hueB } = colorB;
  const hueDistance = hueA > hueB ? hueA - hueB : hueB - hueA;
  // Each shift halves and truncates without the cost of a call to Math.floor.
  let meanHue = BLUE_HUE;
  if (hueDistance < 180 - 2 * MAX_HUE_ERROR) {
    meanHue = (hueA + hueB) >> 1;
  } else if (hueDistance > 180 + 2 * MAX_HUE_ERROR) {
    meanHue = ((hueA + hueB + 360) >> 1) % 360;
  }
  const { weight, halfRotationScale } =
    CHROMA_FACTORS[(colorA.chroma + colorB.chroma) >> 1];
  const deltaA = colorA.a - colorB.a;
  const deltaB = colorA.b - colorB.b;
  return (
    weight *
    (1 - halfRotationScale * ROTATION_SINES[meanHue]) *
    (deltaA * deltaA + deltaB * deltaB)
  );
}
