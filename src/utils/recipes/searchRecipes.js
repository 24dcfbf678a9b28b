'worklet';

import { evaluatePaintSet, getSearchRadius } from './evaluateCandidates';
import { createLinearModelAt } from './linearModel';
import { createPaintGroups } from './paintGroups';
import { canEnterRanking, getTopRecipes } from './ranking';
import { findRegions } from './regions';
import { searchBeam } from './searchBeam';
import { SEARCH_TIMEOUT_MS, shouldStop } from './searchControl';
import { searchPairs } from './searchPairs';
import { createTarget } from './target';

function searchRegion(search, region, paintCount) {
  const bestRank = {
    deltaE: 0,
    paintCount,
    missingCount: 0,
    meanComponentDeltaE: 0,
  };
  if (
    paintCount > region.paints.length ||
    region.face.distance > getSearchRadius(search, region) ||
    !canEnterRanking(search.ranking, bestRank)
  ) {
    return;
  }
  if (paintCount === region.paints.length) {
    evaluatePaintSet(search, region, region.paints);
  } else if (paintCount === 2) {
    searchPairs(search, region);
  } else {
    searchBeam(search, region, paintCount);
  }
}

export function searchRecipes({
  targetHex,
  paints,
  maxPaintCount,
  ownedPaintIds,
  timeoutMs,
  isCancelled = () => false,
  onProgress = () => {},
}) {
  const target = createTarget(targetHex);
  const search = {
    target,
    maxPaintCount,
    ranking: [],
    deadline: Date.now() + (timeoutMs ?? SEARCH_TIMEOUT_MS),
    isCancelled,
    isStopped: false,
  };
  const targetModel = createLinearModelAt(target, target.logColor);
  const regions = createPaintGroups(paints, new Set(ownedPaintIds))
    .flatMap(group => findRegions(target, group, targetModel))
    .sort((regionA, regionB) => regionA.face.distance - regionB.face.distance);
  for (let paintCount = 2; paintCount <= maxPaintCount; paintCount++) {
    for (const region of regions) {
      if (!shouldStop(search)) {
        searchRegion(search, region, paintCount);
      }
    }
    onProgress((paintCount - 1) / (maxPaintCount - 1));
  }
  return {
    recipes: getTopRecipes(search.ranking),
    isComplete: !search.isStopped,
  };
}
