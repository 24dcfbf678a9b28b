'worklet';

import { roundDeltaE } from '../../color/deltaE';
import { mixLogColors } from '../../color/mixColors';
import { factorizeSimplex } from '../geometry/simplex';
import { calculateDotProduct } from '../geometry/vector';
import { calculateRoundingError, projectPaints } from '../model/linearModel';
import { minimizeDeltaE } from '../model/minimizeDeltaE';
import { calculateMixDeltaE } from '../model/target';

export const DELTA_E_STEP = 0.1;
// Allowance for the error of a linear model within its trust radius.
export const MODEL_TOLERANCE = 0.03;
const MAX_EVALUATION_COUNT = 1000;

/** Restricts the enumeration to mixes that can display a lower deltaE than `deltaE`. */
function requireBelow(enumeration, deltaE) {
  enumeration.deltaE = deltaE;
  const radius = deltaE - DELTA_E_STEP / 2 + enumeration.margin;
  enumeration.squaredRadius = deltaE < DELTA_E_STEP / 2 ? -1 : radius * radius;
}

function evaluatePercents(enumeration) {
  const { target, paints, percents } = enumeration;
  const color = mixLogColors(paints, percents);
  const deltaE = roundDeltaE(calculateMixDeltaE(target, color));
  enumeration.evaluationCount++;
  if (deltaE < enumeration.deltaE - DELTA_E_STEP / 2) {
    enumeration.bestPercents = percents.slice();
    requireBelow(enumeration, deltaE);
  }
}

/** Returns the fractional percent that zeroes the coordinate along an axis. */
function solvePercent({ axes, percents }, axisIndex) {
  let coordinate = axes[axisIndex].offset * 100;
  for (let later = axisIndex + 1; later < axes.length; later++) {
    coordinate += axes[later].coordinates[axisIndex] * percents[later + 1];
  }
  return -coordinate / axes[axisIndex].length;
}

/**
 * Visits every whole percent of paints[axisIndex + 1] that stays inside the
 * radius, nearest first, and recurses into the previous axis (Schnorr-Euchner).
 */
function enumerateAxis(enumeration, axisIndex, freePercent, squaredDistance) {
  const idealPercent = solvePercent(enumeration, axisIndex);
  const distancePerPercent = enumeration.axes[axisIndex].length / 100;
  const maxPercent = freePercent - axisIndex - 1;
  let lower = Math.min(Math.max(Math.floor(idealPercent), 0), maxPercent);
  let upper = lower + 1;
  while (lower >= 1 || upper <= maxPercent) {
    const isLowerNext =
      upper > maxPercent ||
      (lower >= 1 && idealPercent - lower < upper - idealPercent);
    const percent = isLowerNext ? lower-- : upper++;
    const coordinate = (percent - idealPercent) * distancePerPercent;
    const nextSquaredDistance = squaredDistance + coordinate * coordinate;
    if (
      nextSquaredDistance > enumeration.squaredRadius ||
      enumeration.evaluationCount >= MAX_EVALUATION_COUNT
    ) {
      return;
    }
    enumeration.percents[axisIndex + 1] = percent;
    if (axisIndex === 0) {
      enumeration.percents[0] = freePercent - percent;
      evaluatePercents(enumeration);
    } else {
      enumerateAxis(
        enumeration,
        axisIndex - 1,
        freePercent - percent,
        nextSquaredDistance,
      );
    }
  }
}

/**
 * Finds the whole percents that give paints their lowest displayed deltaE.
 * @returns {{paints: object[], percents: number[], deltaE: number}|null}
 *   null if no percents reach maxDeltaE.
 */
export function optimizePercents(target, paints, initialModel, maxDeltaE) {
  const { model, face } = minimizeDeltaE(target, paints, initialModel);
  const roundingError = calculateRoundingError(model, face.foot);
  const minDeltaE = face.distance - roundingError - MODEL_TOLERANCE;
  if (minDeltaE > maxDeltaE + DELTA_E_STEP / 2) {
    return null;
  }
  // The farthest paint has the fewest feasible percents, so it goes outermost.
  const points = projectPaints(model, paints).sort(
    (pointA, pointB) => pointA.distance - pointB.distance,
  );
  const { axes, foot } = factorizeSimplex(points);
  // From far away the target is in one direction, and only rounding along it helps.
  const isFar = face.distance > 3 * model.maxRoundingError;
  const enumeration = {
    target,
    paints: points.map(point => point.paint),
    axes,
    margin: MODEL_TOLERANCE + (isFar ? roundingError : model.maxRoundingError),
    percents: paints.map(() => 0),
    bestPercents: null,
    evaluationCount: 0,
    deltaE: Infinity,
    squaredRadius: Infinity,
  };
  requireBelow(enumeration, maxDeltaE + DELTA_E_STEP);
  enumerateAxis(
    enumeration,
    axes.length - 1,
    100,
    calculateDotProduct(foot, foot),
  );
  const { bestPercents, deltaE } = enumeration;
  return (
    bestPercents && {
      paints: enumeration.paints,
      percents: bestPercents,
      deltaE,
    }
  );
}
