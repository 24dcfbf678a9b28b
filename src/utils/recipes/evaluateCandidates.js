'worklet';

import { roundDeltaE } from '../color/deltaE';
import { DELTA_E_STEP, optimizePercents } from './optimizePercents';
import { createSetKey, getTargetDeltaE } from './paintGroups';
import { addToRanking, canEnterRanking, getMaxDeltaE } from './ranking';
import { omitIndex } from './simplex';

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

/** Returns an optimistic rank for a candidate. */
function estimateRank(target, region, { points, weights }) {
  let missingCount = 0;
  let meanDeltaE = 0;
  for (let index = 0; index < points.length; index++) {
    const { paint } = points[index];
    missingCount += paint.missingCount;
    meanDeltaE += weights[index] * getTargetDeltaE(target, paint);
  }
  const minDeltaE = region.deltaE - region.model.maxRoundingError;
  const deltaE = roundDeltaE(Math.max(minDeltaE, 0));
  return {
    deltaE,
    paintCount: points.length,
    missingCount,
    meanComponentDeltaE: meanDeltaE * MEAN_DELTA_E_TOLERANCE - deltaE,
  };
}

/** Evaluates each candidate {points, weights, distance} that can still rank. */
export function evaluateCandidates(search, region, candidates) {
  for (const candidate of candidates) {
    if (
      candidate.distance <= getSearchRadius(search, region) &&
      canEnterRanking(
        search.ranking,
        estimateRank(search.target, region, candidate),
      )
    ) {
      const paints = candidate.points.map(point => point.paint);
      evaluatePaintSet(search, region, paints);
    }
  }
}
