'worklet';

import { evaluatePaintSet } from '../candidates/evaluateCandidates';
import { createLinearModelAt } from '../model/linearModel';
import { findRegions } from '../model/regions';
import { getSearchRadius } from '../model/searchRadius';
import { getPointPaints } from '../paintGroups';
import { canEnterRanking, isRankingFull } from '../ranking';
import { completePass, shouldStop } from '../searchControl';
import { searchBeam } from './searchBeam';
import { searchAdditions, searchExchanges } from './searchExchanges';
import { searchPairs } from './searchPairs';

function canImproveRanking(search, region, paintCount) {
  const bestRank = {
    deltaE: 0,
    paintCount,
    missingCount: 0,
    meanComponentDeltaE: 0,
  };
  return (
    paintCount <= region.paints.length &&
    region.deltaE <= getSearchRadius(search, region) &&
    canEnterRanking(search.ranking, bestRank) &&
    // Even a stopped search ranks a first batch of pairs, so that it has results.
    (paintCount === 2 || !shouldStop(search))
  );
}

function searchRegion(search, region, paintCount) {
  if (paintCount === region.paints.length) {
    evaluatePaintSet(search, region, region.paints);
    return;
  }
  if (paintCount === region.face.points.length) {
    evaluatePaintSet(search, region, getPointPaints(region.face.points));
  }
  if (paintCount === 2) {
    searchPairs(search, region);
  } else {
    searchBeam(search, region, paintCount);
    searchExchanges(search, region, paintCount);
  }
}

/** Searches each region for recipes up to deltaELimit, fewest paints first. */
function searchUpTo(search, regions, deltaELimit) {
  search.ranking.deltaELimit = deltaELimit;
  for (const region of regions) {
    region.deltaEBySetKey.clear();
  }
  for (let paintCount = 2; paintCount <= search.maxPaintCount; paintCount++) {
    for (const region of regions) {
      if (canImproveRanking(search, region, paintCount)) {
        searchRegion(search, region, paintCount);
      }
    }
    completePass(search);
  }
}

/** Ranks the recipes around each local minimum of each group. */
export function searchRegions(search, groups) {
  const { target, ranking, maxPaintCount } = search;
  const targetModel = createLinearModelAt(target, target.logColor);
  const regions = groups
    .flatMap(paints => findRegions(target, paints, targetModel))
    .sort((regionA, regionB) => regionA.deltaE - regionB.deltaE);
  completePass(search);
  // Most pools hold five exact matches, which a small radius finds much faster.
  searchUpTo(search, regions, 0);
  if (!isRankingFull(ranking)) {
    searchUpTo(search, regions, Infinity);
  }
  if (maxPaintCount > 2 && !search.isStopped) {
    searchAdditions(search, regions);
  }
}
