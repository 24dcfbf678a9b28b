/*
 * CIEDE2000 is ΔE² = (ΔL/SL)² + x² + y² + RT·x·y, where x = ΔC'/SC and y = ΔH'/SH.
 * These inequalities give a lower bound that needs no trigonometry. C is the mean chroma.
 *
 * 1. SL ≤ 1 + 0.015·|mean L − 50|.
 * 2. x² + y² + RT·x·y ≥ (1 − |RT|/2)·(x² + y²), and |RT| ≤ RC·sin 60°.
 *    Where both colors have b ≥ 0, the mean hue is at least 85° from 275°, so |RT| < 0.001.
 * 3. SH ≤ SC and ΔC'² + ΔH'² = Δa'² + Δb² ≥ Δa² + Δb², so x² + y² ≥ (Δa² + Δb²)/SC².
 * 4. SC and RC increase with the mean C', which is at most (1 + G)·C ≤ min(1.5·C, C + 6.5).
 */

const MAX_SRGB_CHROMA = 134;
const NEGLIGIBLE_ROTATION_FACTOR = 0.999;

function calculateChromaWeights(chromaLimit) {
  const adjustedChroma = Math.min(1.5 * chromaLimit, chromaLimit + 6.5);
  const chromaPower = adjustedChroma ** 7;
  const halfRotation =
    Math.sin(Math.PI / 3) * Math.sqrt(chromaPower / (chromaPower + 25 ** 7));
  const weight = NEGLIGIBLE_ROTATION_FACTOR / (1 + 0.045 * adjustedChroma) ** 2;
  return { unrotated: weight, rotated: weight * (1 - halfRotation) };
}

// Entry n holds for every mean chroma below n + 1.
const CHROMA_WEIGHTS = Array.from({ length: MAX_SRGB_CHROMA + 1 }, (_, index) =>
  calculateChromaWeights(index + 1),
);

/** Adds the chroma that calculateSquaredChromaticBound reads. */
export function addChroma({ l, a, b }) {
  return { l, a, b, chroma: Math.sqrt(a * a + b * b) };
}

/** Returns a lower bound of the lightness term (ΔL/SL)². */
export function calculateSquaredLightnessBound(lightnessA, lightnessB) {
  const scale = 1 + 0.015 * Math.abs((lightnessA + lightnessB) / 2 - 50);
  return ((lightnessA - lightnessB) / scale) ** 2;
}

/** Returns a lower bound of the chroma, hue and rotation terms of two sRGB colors. */
export function calculateSquaredChromaticBound(colorA, colorB) {
  const deltaA = colorA.a - colorB.a;
  const deltaB = colorA.b - colorB.b;
  // The shift halves and truncates without the cost of a call to Math.floor.
  const weights = CHROMA_WEIGHTS[(colorA.chroma + colorB.chroma) >> 1];
  const weight =
    colorA.b >= 0 && colorB.b >= 0 ? weights.unrotated : weights.rotated;
  return weight * (deltaA * deltaA + deltaB * deltaB);
}
