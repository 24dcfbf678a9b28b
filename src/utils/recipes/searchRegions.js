'worklet';

import { evaluatePaintSet, getSearchRadius } from './evaluateCandidates';
import { createLinearModelAt } from './linearModel';

import { DELTA_E_STEP } from './optimizePercents';
import { getPointPaints } from './paintGroups';
import { canEnterRanking } from './ranking';
import { findRegions, getRegionPoints } from './regions';
import { searchBeam } from './searchBeam';
import { shouldStop } from './searchControl';
import { searchPairs } from './searchPairs';

// The beam width is the budget divided by the number of paints.
const NARROW_BEAM_BUDGET = 1000;
const WIDE_BEAM_BUDGET = 10000;
const MIN_BEAM_WIDTH = 6;
const ADDITION_COUNT = 12;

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
    !shouldStop(search)
  );
}

function searchRegion(search, region, paintCount, beamBudget) {
  if (!canImproveRanking(search, region, paintCount)) {
    return;
  }
  if (paintCount === region.face.points.length) {
    evaluatePaintSet(search, region, getPointPaints(region.face.points));
  }
  if (paintCount === region.paints.length) {
    evaluatePaintSet(search, region, region.paints);
  } else if (paintCount === 2) {
    searchPairs(search, region);
  } else {
    const width = Math.ceil(beamBudget / region.paints.length);
    searchBeam(search, region, paintCount, Math.max(width, MIN_BEAM_WIDTH));
  }
}

/**
 * Adds each nearby paint to the best recipe, if that is a pair. One that does not help at
 * continuous weights can still fill the gap between two whole percents.
 */
function searchAdditions(search, regions) {
  const { ranking, maxPaintCount } = search;
  const { paints, deltaE } = ranking[0];
  if (deltaE === 0 || paints.length > 2 || maxPaintCount === 2) {
    return;
  }
  const region = regions.find(({ paints: group }) => group.includes(paints[0]));
  for (const { paint } of getRegionPoints(region).slice(0, ADDITION_COUNT)) {
    if (!paints.includes(paint)) {
      evaluatePaintSet(search, region, paints.concat(paint));
    }
  }
}

/** Ranks the recipes around each local minimum of each group, fewest paints first. */
export function searchRegions(search, groups) {
  const { target, ranking, maxPaintCount, onProgress } = search;
  const targetModel = createLinearModelAt(target, target.logColor);
  const regions = groups
    .flatMap(paints => findRegions(target, paints, targetModel))
    .sort((regionA, regionB) => regionA.deltaE - regionB.deltaE);
  for (let paintCount = 2; paintCount <= maxPaintCount; paintCount++) {
    onProgress((paintCount - 1) / (maxPaintCount + 1));
    for (const region of regions) {
      searchRegion(search, region, paintCount, NARROW_BEAM_BUDGET);
    }
  }
  // region.deltaE is what continuous weights reach, so a gap to it calls for more work.
  for (const region of regions) {
    for (let paintCount = 3; paintCount <= maxPaintCount; paintCount++) {
      if (ranking[0]?.deltaE > region.deltaE + DELTA_E_STEP / 2) {
        searchRegion(search, region, paintCount, WIDE_BEAM_BUDGET);
      }
    }
  }
  if (ranking.length > 0 && !shouldStop(search)) {
    searchAdditions(search, regions);
  }
}
