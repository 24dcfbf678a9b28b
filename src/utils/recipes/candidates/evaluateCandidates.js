'worklet';

import { roundDeltaE } from '../../color/deltaE';
import { findNearestFace, omitIndex } from '../geometry/simplex';
import { addScaledVector, ORIGIN } from '../geometry/vector';
import { calculateRoundingError, projectPaints } from '../model/linearModel';
import { estimateMinDeltaE, getSearchRadius } from '../model/searchRadius';
import { createSetKey, getPointPaints, getTargetDeltaE } from '../paintGroups';
import {
  DELTA_E_STEP,
  MODEL_TOLERANCE,
  optimizePercents,
} from '../percents/optimizePercents';
import { addToRanking, canEnterRanking, getMaxDeltaE } from '../ranking';

// The final percents can give a lower meanComponentDeltaE than the continuous weights.
const MEAN_DELTA_E_TOLERANCE = 0.9;

function isWithinRadius(search, region, paints) {
  const face = findNearestFace(projectPaints(region.model, paints));
  return face.distance <= getSearchRadius(search, region);
}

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
  if (isWithinRadius(search, region, paints)) {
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
  }
  region.deltaEBySetKey.set(setKey, deltaE);
  return deltaE;
}

/** Returns the best rank that a candidate's paints can plausibly reach. */
function estimateRank(target, region, { points, weights, distance }) {
  let mixedPoint = ORIGIN;
  let missingCount = 0;
  let meanDeltaE = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    mixedPoint = addScaledVector(mixedPoint, point, weights[index]);
    missingCount += point.paint.missingCount;
    meanDeltaE += weights[index] * getTargetDeltaE(target, point.paint);
  }
  const margin =
    calculateRoundingError(region.model, mixedPoint) + MODEL_TOLERANCE;
  return {
    deltaE: roundDeltaE(estimateMinDeltaE(region, distance - margin)),
    paintCount: points.length,
    missingCount,
    // A paint is at most `distance` nearer the mix than the target.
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
