'worklet';

import {
  evaluateBeams,
  evaluatePaintSet,
} from '../candidates/evaluateCandidates';
import { growBeams } from '../candidates/growBeams';
import { visitCombinations } from '../combinatorics';
import { factorizeSimplex, solveAffineWeights } from '../geometry/simplex';
import { ORIGIN } from '../geometry/vector';
import { projectPaints } from '../model/linearModel';
import { getRegionPoints } from '../model/regions';
import { createSetKey, getPointPaints } from '../paintGroups';
import { getMaxDeltaE, getTopPaintSets, isRankingFull } from '../ranking';

const EXCHANGED_RECIPE_COUNT = 3;
const MAX_ROUND_COUNT = 4;
const ADDITION_COUNT = 12;

function createParent(region, paints) {
  const points = projectPaints(region.model, paints);
  const { axes } = factorizeSimplex(points);
  return { points, weights: solveAffineWeights(axes, ORIGIN) };
}

/** Returns the subsets of the best recipes and of the region's face that are not in visitedKeys. */
function selectNewParents({ ranking }, region, subsetSize, visitedKeys) {
  const paintSets = getTopPaintSets(
    ranking,
    region.paints[0].solvent,
    EXCHANGED_RECIPE_COUNT,
  );
  const parents = [];
  for (const paints of [...paintSets, getPointPaints(region.face.points)]) {
    visitCombinations(paints, subsetSize, subset => {
      const setKey = createSetKey(subset);
      if (!visitedKeys.has(setKey)) {
        visitedKeys.add(setKey);
        parents.push(createParent(region, subset));
      }
    });
  }
  return parents;
}

/**
 * Replaces one paint of the best recipes at a time. This finds the sets of
 * distant paints that a beam misses because none of their subsets is close.
 */
export function searchExchanges(search, region, paintCount) {
  if (isRankingFull(search.ranking) && getMaxDeltaE(search.ranking) === 0) {
    return;
  }
  const visitedKeys = new Set();
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const parents = selectNewParents(
      search,
      region,
      paintCount - 1,
      visitedKeys,
    );
    if (parents.length === 0) {
      return;
    }
    evaluateBeams(
      search,
      region,
      growBeams(search, region, parents, paintCount, 0),
    );
  }
}

/**
 * Adds each nearby paint to the best recipe, if that is an inexact pair. A
 * paint that does not help at continuous weights can still fill the gap
 * between two whole percents.
 */
export function searchAdditions(search, regions) {
  const [best] = search.ranking.entries;
  if (best?.paintCount !== 2 || best.deltaE === 0) {
    return;
  }
  const region = regions.find(({ paints }) => paints.includes(best.paints[0]));
  for (const { paint } of getRegionPoints(region).slice(0, ADDITION_COUNT)) {
    if (!best.paints.includes(paint)) {
      evaluatePaintSet(search, region, best.paints.concat(paint));
    }
  }
}
