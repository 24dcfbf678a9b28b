'worklet';

import { calculateDeltaE } from '../../color/deltaE';
import {
  convertHexToLab,
  convertLinearRgbToLab,
  convertSrgbToLab,
} from '../../color/lab';
import { convertHexToLogRgb, convertLogRgbToSrgb } from '../../color/mixColors';
import { calculateLength, scaleVector } from '../geometry/vector';

const LAB_STEP = 0.01;

function measureSlope(lab, l, a, b) {
  const shiftedLab = {
    l: lab.l + l * LAB_STEP,
    a: lab.a + a * LAB_STEP,
    b: lab.b + b * LAB_STEP,
  };
  return calculateDeltaE(lab, shiftedLab) / LAB_STEP;
}

/** Returns the Cholesky factor of the quadratic form that CIEDE2000 has at lab. */
function measureMetric(lab) {
  const aSlope = measureSlope(lab, 0, 1, 0);
  const bSlope = measureSlope(lab, 0, 0, 1);
  const diagonalSlope = measureSlope(lab, 0, 1, 1);
  const shear = (diagonalSlope ** 2 - aSlope ** 2 - bSlope ** 2) / (2 * aSlope);
  return {
    lScale: measureSlope(lab, 1, 0, 0),
    aScale: aSlope,
    shear,
    bScale: Math.sqrt(bSlope ** 2 - shear ** 2),
  };
}

export function createTarget(hex) {
  const lab = convertHexToLab(hex);
  return {
    lab,
    logColor: convertHexToLogRgb(hex),
    metric: measureMetric(lab),
    deltaEByPackedRgb: new Map(),
    deltaEByPaint: new Map(),
  };
}

/**
 * Returns a vector from the target toward logColor whose length is their
 * CIEDE2000, before logColor is rounded to 8 bits.
 */
export function calculateResidual({ lab, metric }, { r, g, b }) {
  const colorLab = convertLinearRgbToLab(Math.exp(r), Math.exp(g), Math.exp(b));
  const bOffset = colorLab.b - lab.b;
  const direction = {
    x: metric.lScale * (colorLab.l - lab.l),
    y: metric.aScale * (colorLab.a - lab.a) + metric.shear * bOffset,
    z: metric.bScale * bOffset,
  };
  const length = calculateLength(direction);
  return length === 0
    ? direction
    : scaleVector(direction, calculateDeltaE(lab, colorLab) / length);
}

/** Returns the deltaE of logColor once it is rounded to the 8-bit color that the app displays. */
export function calculateMixDeltaE(target, logColor) {
  const rgb = convertLogRgbToSrgb(logColor);
  const packedRgb = (rgb.r << 16) | (rgb.g << 8) | rgb.b;
  let deltaE = target.deltaEByPackedRgb.get(packedRgb);
  if (deltaE === undefined) {
    deltaE = calculateDeltaE(target.lab, convertSrgbToLab(rgb));
    target.deltaEByPackedRgb.set(packedRgb, deltaE);
  }
  return deltaE;
}
