'worklet';

import { convertLogRgbToSrgb } from '../../color/mixColors';
import { convertSrgbToLinear } from '../../color/srgb';
import {
  addScaledVector,
  calculateDotProduct,
  calculateLength,
  scaleVector,
} from '../geometry/vector';
import { calculateResidual } from './target';

const LOG_STEP = 0.001;

function measureDerivative(target, residual, shiftedColor) {
  const shiftedResidual = calculateResidual(target, shiftedColor);
  const difference = addScaledVector(shiftedResidual, residual, -1);
  return scaleVector(difference, 1 / LOG_STEP);
}

/** Returns how far rounding to `byte` can move a channel, in log units. */
function calculateHalfByteStep(byte) {
  return (
    Math.log(convertSrgbToLinear(byte) / convertSrgbToLinear(byte - 1)) / 2
  );
}

/** Returns the distance from the center to the farthest corner of a parallelepiped. */
function calculateCircumradius({ red, green, blue }) {
  const sum = addScaledVector(red, green, 1);
  const difference = addScaledVector(red, green, -1);
  return Math.max(
    calculateLength(addScaledVector(sum, blue, 1)),
    calculateLength(addScaledVector(sum, blue, -1)),
    calculateLength(addScaledVector(difference, blue, 1)),
    calculateLength(addScaledVector(difference, blue, -1)),
  );
}

/**
 * Linearizes the residual at the log RGB color `center`. The model maps colors
 * near `center` to points whose distance from the origin is their deltaE.
 */
export function createLinearModel(target, center, residual) {
  const { r, g, b } = center;
  const red = measureDerivative(target, residual, { r: r + LOG_STEP, g, b });
  const green = measureDerivative(target, residual, { r, g: g + LOG_STEP, b });
  const blue = measureDerivative(target, residual, { r, g, b: b + LOG_STEP });
  const rgb = convertLogRgbToSrgb(center);
  const roundingCell = {
    red: scaleVector(red, calculateHalfByteStep(rgb.r)),
    green: scaleVector(green, calculateHalfByteStep(rgb.g)),
    blue: scaleVector(blue, calculateHalfByteStep(rgb.b)),
  };
  return {
    center,
    residual,
    red,
    green,
    blue,
    roundingCell,
    maxRoundingError: calculateCircumradius(roundingCell),
  };
}

export function createLinearModelAt(target, center) {
  return createLinearModel(target, center, calculateResidual(target, center));
}

/** Maps each paint to a point {paint, x, y, z, distance} of the model. */
export function projectPaints({ center, residual, red, green, blue }, paints) {
  const points = [];
  for (let index = 0; index < paints.length; index++) {
    const paint = paints[index];
    const r = paint.r - center.r;
    const g = paint.g - center.g;
    const b = paint.b - center.b;
    const x = residual.x + r * red.x + g * green.x + b * blue.x;
    const y = residual.y + r * red.y + g * green.y + b * blue.y;
    const z = residual.z + r * red.z + g * green.z + b * blue.z;
    const distance = Math.sqrt(x * x + y * y + z * z);
    points[index] = { paint, x, y, z, distance };
  }
  return points;
}

/** Returns the most that rounding to 8 bits can move a color along `direction`. */
export function calculateRoundingError({ roundingCell }, direction) {
  const length = calculateLength(direction);
  const extent =
    Math.abs(calculateDotProduct(roundingCell.red, direction)) +
    Math.abs(calculateDotProduct(roundingCell.green, direction)) +
    Math.abs(calculateDotProduct(roundingCell.blue, direction));
  return length === 0 ? 0 : extent / length;
}
