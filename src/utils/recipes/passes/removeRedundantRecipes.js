'worklet';

import { getTopEntries } from '../ranking';
import { searchAllRatios } from './searchAllRatios';

// Below these values, a linear model has already found the best ratio of each subset of that size.
const MIN_UNCERTAIN_DELTA_E_BY_SIZE = { 2: 0.1, 3: 3 };

/**
 * Ranks the subsets of each result at their best ratio, which evicts a result
 * that does no better. Recipes that take its place are checked in turn.
 */
export function removeRedundantRecipes(search) {
  const checkedEntries = new Set();
  const findUncheckedEntry = () =>
    getTopEntries(search.ranking).find(entry => !checkedEntries.has(entry));
  for (let entry = findUncheckedEntry(); entry; entry = findUncheckedEntry()) {
    checkedEntries.add(entry);
    for (let size = 2; size < entry.paintCount; size++) {
      if (entry.deltaE >= MIN_UNCERTAIN_DELTA_E_BY_SIZE[size]) {
        searchAllRatios(search, entry.paints, size);
      }
    }
  }
}
