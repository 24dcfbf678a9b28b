'worklet';

import { addToShortlist, createShortlist } from '../candidates/shortlist';
import { listRatios, visitCombinations } from '../combinatorics';
import { findNeutralMinimum, solveTintWeights } from '../model/neutralMinimum';
import { createTarget } from '../model/target';
import { findNearestPaints } from '../paintGroups';
import {
  climbPercents,
  listNeighbors,
  roundWeights,
  selectBestRatio,
} from '../percents/climbPercents';
import {
  addToRanking,
  filterRankingBySolvent,
  getMaxDeltaE,
  getTopEntries,
} from '../ranking';
import { shouldStop } from '../searchControl';
import { rankBestRatio } from './removeRedundantRecipes';
import { searchRegions } from './searchRegions';

const WORKING_SET_SIZE = 12;
const GRID_STEP_BY_PAINT_COUNT = { 2: 4, 3: 10 };
const MAX_START_COUNT = 20;
// A start whose deltaE is farther than this from the results is unlikely to reach them.
const MAX_CLIMB_GAIN = 6;

function climbFrom(search, starts) {
  for (const { paints, percents } of starts) {
    if (!shouldStop(search)) {
      const mix = climbPercents(search.target, paints, percents);
      addToRanking(search.ranking, mix);
    }
  }
}

/** Returns the neutral minimum as a target, or null if it cannot rank. */
function createGreyTarget({ target, ranking }) {
  const { hex, deltaE } = findNeutralMinimum(target);
  return deltaE - 1 < getMaxDeltaE(ranking) ? createTarget(hex) : null;
}

function climbFromGreyRecipes(search, groups, greyTarget) {
  const ranking = [];
  searchRegions(
    { ...search, target: greyTarget, ranking, onProgress() {} },
    groups,
  );
  climbFrom(search, ranking.slice(0, MAX_START_COUNT));
}

/** Selects the paints of the best recipes so far, then those nearest the target. */
function selectWorkingSet({ target, ranking }, paints) {
  const groupRanking = filterRankingBySolvent(ranking, paints[0].solvent);
  const candidates = new Set([
    ...getTopEntries(groupRanking).flatMap(entry => entry.paints),
    ...findNearestPaints(target, paints, WORKING_SET_SIZE),
  ]);
  return Array.from(candidates).slice(0, WORKING_SET_SIZE);
}

/** Samples each set of paintCount paints at listSamples(set), and climbs from the best sets. */
function climbFromSamples(search, paints, paintCount, listSamples) {
  const starts = createShortlist(MAX_START_COUNT);
  const maxDeltaE = getMaxDeltaE(search.ranking) + MAX_CLIMB_GAIN;
  visitCombinations(paints, paintCount, paintSet => {
    const mix = selectBestRatio(search.target, paintSet, listSamples(paintSet));
    if (mix.deltaE < maxDeltaE) {
      addToShortlist(starts, mix, mix.deltaE);
    }
  });
  climbFrom(search, starts.items);
}

function searchWorkingSet(search, paints, paintCount, greyTarget) {
  const gridRatios = listRatios(
    paintCount,
    GRID_STEP_BY_PAINT_COUNT[paintCount],
  );
  climbFromSamples(search, paints, paintCount, () => gridRatios);
  if (greyTarget !== null) {
    climbFromSamples(search, paints, paintCount, paintSet => {
      const weights = solveTintWeights(paintSet, greyTarget.logColor);
      return listNeighbors(roundWeights(weights), 1, 2);
    });
  }
}

/**
 * Improves the ranking without linear models, which miss minima when the
 * target is far from everything that the paints can mix.
 */
export function searchDistant(search, groups) {
  const greyTarget = createGreyTarget(search);
  if (greyTarget !== null) {
    climbFromGreyRecipes(search, groups, greyTarget);
  }
  const maxPaintCount = Math.min(search.maxPaintCount, 3);
  for (const group of groups) {
    const paints = selectWorkingSet(search, group);
    for (
      let count = 2;
      count <= maxPaintCount && !shouldStop(search);
      count++
    ) {
      searchWorkingSet(search, paints, count, greyTarget);
    }
  }
  climbFrom(search, getTopEntries(search.ranking));
  if (greyTarget !== null && search.ranking[0]?.paintCount === 3) {
    // CIEDE2000 jumps at the opposite hue, and a climb can stall along that edge.
    rankBestRatio(search, search.ranking[0].paints);
  }
}
