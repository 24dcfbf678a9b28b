'worklet';

import { convertHexToLab } from './lab';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Rises from 0 for neutral colors to 1 for vivid ones. Appears in G and R_C. */
function calculateChromaWeight(chroma) {
  const cube = chroma * chroma * chroma;
  const chromaPower = cube * cube * chroma;
  return Math.sqrt(chromaPower / (chromaPower + 6103515625)); // 25^7
}

/** Returns the hue angle in degrees, in [0, 360). */
function calculateHue(a, b) {
  const hue = Math.atan2(b, a) / RADIANS_PER_DEGREE;
  return hue < 0 ? hue + 360 : hue;
}

/** T: the dependence of the hue tolerance on the hue in degrees. */
function calculateHueWeight(hue) {
  return (
    1 -
    0.17 * Math.cos((hue - 30) * RADIANS_PER_DEGREE) +
    0.24 * Math.cos(2 * hue * RADIANS_PER_DEGREE) +
    0.32 * Math.cos((3 * hue + 6) * RADIANS_PER_DEGREE) -
    0.2 * Math.cos((4 * hue - 63) * RADIANS_PER_DEGREE)
  );
}

/**
 * Calculates CIEDE2000 between two CIELAB colors, with kL = kC = kH = 1.
 * Powers are written as products, because on Hermes each `**` is a native call.
 */
export function calculateDeltaE(labA, labB) {
  const meanLabChroma =
    (Math.sqrt(labA.a * labA.a + labA.b * labA.b) +
      Math.sqrt(labB.a * labB.a + labB.b * labB.b)) /
    2;
  const aScale = 1.5 - calculateChromaWeight(meanLabChroma) / 2;
  const scaledA = labA.a * aScale;
  const scaledB = labB.a * aScale;
  const chromaA = Math.sqrt(scaledA * scaledA + labA.b * labA.b);
  const chromaB = Math.sqrt(scaledB * scaledB + labB.b * labB.b);
  const hueA = calculateHue(scaledA, labA.b);
  const hueB = calculateHue(scaledB, labB.b);
  let hueDifference = hueB - hueA;
  if (Math.abs(hueDifference) > 180) {
    hueDifference -= 360 * Math.sign(hueDifference);
  }
  const meanHue = (hueA + hueDifference / 2 + 360) % 360;
  const meanChroma = (chromaA + chromaB) / 2;
  const lightnessOffset = (labA.l + labB.l) / 2 - 50;
  const squaredOffset = lightnessOffset * lightnessOffset;
  const blueOffset = (meanHue - 275) / 25;

  const lightnessTerm =
    (labB.l - labA.l) /
    (1 + (0.015 * squaredOffset) / Math.sqrt(20 + squaredOffset));
  const chromaTerm = (chromaB - chromaA) / (1 + 0.045 * meanChroma);
  const hueTerm =
    (2 *
      Math.sqrt(chromaA * chromaB) *
      Math.sin((hueDifference / 2) * RADIANS_PER_DEGREE)) /
    (1 + 0.015 * meanChroma * calculateHueWeight(meanHue));
  const rotation =
    -2 *
    calculateChromaWeight(meanChroma) *
    Math.sin(60 * RADIANS_PER_DEGREE * Math.exp(-blueOffset * blueOffset));
  return Math.sqrt(
    lightnessTerm * lightnessTerm +
      chromaTerm * chromaTerm +
      hueTerm * hueTerm +
      rotation * chromaTerm * hueTerm,
  );
}

/** Calculates CIEDE2000 between two #RRGGBB colors. */
export function calculateHexDeltaE(hexA, hexB) {
  return calculateDeltaE(convertHexToLab(hexA), convertHexToLab(hexB));
}

/** Rounds deltaE to the one decimal that the app displays and ranks by. */
export function roundDeltaE(deltaE) {
  return Math.round(deltaE * 10) / 10;
}
