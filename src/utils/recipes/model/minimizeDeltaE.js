'worklet';

import { mixLogColors } from '../../color/mixColors';
import { findNearestFace } from '../geometry/simplex';
import { calculateDotProduct, calculateLength } from '../geometry/vector';
import { getPointPaints } from '../paintGroups';
import { createLinearModel, projectPaints } from './linearModel';
import { calculateResidual } from './target';

const MAX_SIMPLEX_SIZE = 4;
const MAX_FACE_EXCHANGE_COUNT = 20;
const MAX_STEP_COUNT = 10;
const MIN_DISTANCE_GAIN = 0.001;
// Within this log RGB distance of its center, a linear model is accurate.
const TRUST_RADIUS = 0.08;

export function calculateLogDistance(colorA, colorB) {
  return Math.hypot(
    colorA.r - colorB.r,
    colorA.g - colorB.g,
    colorA.b - colorB.b,
  );
}

/** Returns the paint whose point has the lowest coordinate along `direction`. */
function findExtremePaint(model, paints, direction) {
  const redSlope = calculateDotProduct(model.red, direction);
  const greenSlope = calculateDotProduct(model.green, direction);
  const blueSlope = calculateDotProduct(model.blue, direction);
  let extremePaint = paints[0];
  let minCoordinate = Infinity;
  for (const paint of paints) {
    const coordinate =
      redSlope * paint.r + greenSlope * paint.g + blueSlope * paint.b;
    if (coordinate < minCoordinate) {
      minCoordinate = coordinate;
      extremePaint = paint;
    }
  }
  return extremePaint;
}

export function mixFace(face) {
  const percents = face.weights.map(weight => weight * 100);
  return mixLogColors(getPointPaints(face.points), percents);
}

/** Finds the face of the convex hull of paints nearest the origin (Gilbert-Johnson-Keerthi). */
function findNearestHullFace(model, paints, initialPaints) {
  let face = findNearestFace(projectPaints(model, initialPaints));
  if (paints === initialPaints) {
    return face;
  }
  for (let count = 0; count < MAX_FACE_EXCHANGE_COUNT; count++) {
    if (face.points.length === MAX_SIMPLEX_SIZE) {
      break;
    }
    const paint = findExtremePaint(model, paints, face.foot);
    const nextFace = findNearestFace(
      face.points.concat(projectPaints(model, [paint])),
    );
    if (nextFace.distance > face.distance - MIN_DISTANCE_GAIN) {
      break;
    }
    face = nextFace;
  }
  return face;
}

/**
 * Returns a model at `color`, or between there and the current center, whose
 * true deltaE is below deltaELimit. Returns null if the step would be negligible.
 */
function stepToward(target, model, color, deltaELimit) {
  let center = color;
  while (calculateLogDistance(center, model.center) > TRUST_RADIUS) {
    const residual = calculateResidual(target, center);
    if (calculateLength(residual) < deltaELimit) {
      return createLinearModel(target, center, residual);
    }
    center = mixLogColors([center, model.center], [50, 50]);
  }
  return null;
}

/**
 * Finds a local minimum of deltaE over all mixes of paints, with continuous
 * weights (Gauss-Newton with backtracking).
 * @returns {{model: object, face: object}} A model that is accurate at the
 *   minimum, and the paints and weights that reach it.
 */
export function minimizeDeltaE(target, paints, initialModel) {
  const isSimplex = paints.length <= MAX_SIMPLEX_SIZE;
  let model = initialModel;
  let face = findNearestHullFace(
    model,
    paints,
    isSimplex ? paints : [paints[0]],
  );
  // The initial center need not be a mix of paints, so its deltaE is no bound.
  let deltaELimit = Infinity;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    const nextModel = stepToward(target, model, mixFace(face), deltaELimit);
    if (nextModel === null) {
      break;
    }
    model = nextModel;
    deltaELimit = calculateLength(model.residual);
    face = findNearestHullFace(
      model,
      paints,
      isSimplex ? paints : getPointPaints(face.points),
    );
  }
  return { model, face };
}
