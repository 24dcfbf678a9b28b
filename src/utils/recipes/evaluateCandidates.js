'worklet';

import { roundDeltaE } from '../color/deltaE';
import { calculateRoundingError } from './linearModel';
import {
  DELTA_E_STEP,
  MODEL_TOLERANCE,
  optimizePercents,
} from './optimizePercents';
import { createSetKey, getPointPaints, getTargetDeltaE } from './paintGroups';
import { addToRanking, canEnterRanking, getMaxDeltaE } from './ranking';
import { omitIndex } from './simplex';
import { addScaledVector, ORIGIN } from './vector';

// A model's error grows with the square of the deltaE beyond its region's minimum.
const MODEL_ERROR_FACTOR = 0.15;
// The final percents can give a lower meanComponentDeltaE than the ideal weights.
const MEAN_DELTA_E_TOLERANCE = 0.9;

/**
 * Optimizes a set of paints and each of its subsets, and ranks those that do
 * better than all of their own subsets.
 * @returns {number} The lowest deltaE among them; Infinity if none can rank.
 */
export function evaluatePaintSet(search, region, paints) {
  const setKey = createSetKey(paints);
  if (region.deltaEBySetKey.has(setKey)) {
    return region.deltaEBySetKey.get(setKey);
  }
  let deltaE = Infinity;
  for (let index = 0; paints.length > 2 && index < paints.length; index++) {
    const subset = omitIndex(paints, index);
    deltaE = Math.min(deltaE, evaluatePaintSet(search, region, subset));
  }
  const { target, ranking } = search;
  const maxDeltaE = Math.min(getMaxDeltaE(ranking), deltaE - DELTA_E_STEP);
  const mix = optimizePercents(target, paints, region.model, maxDeltaE);
  if (mix !== null) {
    addToRanking(ranking, mix);
    deltaE = mix.deltaE;
  }
  region.deltaEBySetKey.set(setKey, deltaE);
  return deltaE;
}

/** Returns the model distance beyond which no mix of the region can rank. */
export function getSearchRadius({ ranking }, { model, deltaE }) {
  const maxDeltaE = getMaxDeltaE(ranking) + DELTA_E_STEP / 2;
  const excess = Math.max(maxDeltaE - deltaE, 0);
  return (
    maxDeltaE + model.maxRoundingError + MODEL_ERROR_FACTOR * excess * excess
  );
}

/** Inverts the allowance for model error in getSearchRadius. */
function estimateMinDeltaE(region, distance) {
  if (distance <= region.deltaE) {
    return distance;
  }
  const root = Math.sqrt(
    1 + 4 * MODEL_ERROR_FACTOR * (distance - region.deltaE),
  );
  return region.deltaE + (root - 1) / (2 * MODEL_ERROR_FACTOR);
}

/** Returns the best rank that a candidate's paints can plausibly reach. */
function estimateRank(target, region, { points, weights, distance }) {
  const { model } = region;
  let mixedPoint = ORIGIN;
  let missingCount = 0;
  let meanDeltaE = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    mixedPoint = addScaledVector(mixedPoint, point, weights[index]);
    missingCount += point.paint.missingCount;
    meanDeltaE += weights[index] * getTargetDeltaE(target, point.paint);
  }
  const gain = calculateRoundingError(model, mixedPoint) + MODEL_TOLERANCE;
  const deltaE = estimateMinDeltaE(region, distance - gain);
  return {
    deltaE: roundDeltaE(Math.max(deltaE, 0)),
    paintCount: points.length,
    missingCount,
    // By the triangle inequality, a paint is at most `distance` nearer the mix than the target.
    meanComponentDeltaE: meanDeltaE * MEAN_DELTA_E_TOLERANCE - distance,
  };
}

/** Evaluates each candidate of the beams that can still rank. */
export function evaluateBeams(search, region, beams) {
  for (const { nearest } of beams) {
    for (const candidate of nearest.items) {
      const rank = estimateRank(search.target, region, candidate);
      if (canEnterRanking(search.ranking, rank)) {
        evaluatePaintSet(search, region, getPointPaints(candidate.points));
      }
    }
  }
}
