'worklet';

import { roundDeltaE } from '../../color/deltaE';
import { listRatios, visitCombinations } from '../combinatorics';
import { selectBestRatio } from '../percents/climbPercents';
import { addToRanking, getTopEntries } from '../ranking';

// Below these values, a linear model has already found the best ratio of each subset of that size.
const MIN_UNCERTAIN_DELTA_E_BY_SIZE = { 2: 0.1, 3: 3 };

/** Tries every whole percent of 2 or 3 paints, and ranks the best. */
export function rankBestRatio({ target, ranking }, paints) {
  const ratios = listRatios(paints.length, 1);
  const { percents, deltaE } = selectBestRatio(target, paints, ratios);
  addToRanking(ranking, { paints, percents, deltaE: roundDeltaE(deltaE) });
}

/** Ranking a subset evicts any superset that does no better. */
function rankSubsets(search, { paints, deltaE }) {
  for (let size = 2; size < paints.length; size++) {
    if (deltaE >= MIN_UNCERTAIN_DELTA_E_BY_SIZE[size]) {
      visitCombinations(paints, size, subset => rankBestRatio(search, subset));
    }
  }
}

/** Checks the results, and those that replace them, against every ratio of their subsets. */
export function removeRedundantRecipes(search) {
  const checkedEntries = new Set();
  const findUncheckedEntry = () =>
    getTopEntries(search.ranking).find(entry => !checkedEntries.has(entry));
  for (let entry = findUncheckedEntry(); entry; entry = findUncheckedEntry()) {
    checkedEntries.add(entry);
    rankSubsets(search, entry);
  }
}
