'worklet';

import { evaluatePaintSet } from '../candidates/evaluateCandidates';
import { createLinearModelAt } from '../model/linearModel';
import { findRegions } from '../model/regions';
import { getSearchRadius } from '../model/searchRadius';
import { getPointPaints } from '../paintGroups';
import { canEnterRanking } from '../ranking';
import { reportPass, shouldStop } from '../searchControl';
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
    canEnterRanking(search.ranking, bestRank)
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

/** Ranks the recipes around each local minimum of each group, fewest paints first. */
export function searchRegions(search, groups) {
  const { target, maxPaintCount } = search;
  const targetModel = createLinearModelAt(target, target.logColor);
  const regions = groups
    .flatMap(paints => findRegions(target, paints, targetModel))
    .sort((regionA, regionB) => regionA.deltaE - regionB.deltaE);
  for (let paintCount = 2; paintCount <= maxPaintCount; paintCount++) {
    reportPass(search, paintCount - 1);
    for (const region of regions) {
      if (
        canImproveRanking(search, region, paintCount) &&
        !shouldStop(search)
      ) {
        searchRegion(search, region, paintCount);
      }
    }
  }
  if (maxPaintCount > 2 && !search.isStopped) {
    searchAdditions(search, regions);
  }
}
