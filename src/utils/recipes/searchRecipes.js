'worklet';

import { createTarget } from './model/target';
import { createPaintGroups } from './paintGroups';
import { removeRedundantRecipes } from './passes/removeRedundantRecipes';
import { searchAllRatios } from './passes/searchAllRatios';
import { searchDistant } from './passes/searchDistant';
import { searchRegions } from './passes/searchRegions';
import { createRanking, getMaxDeltaE, getTopEntries } from './ranking';
import { SEARCH_TIMEOUT_MS, shouldStop } from './searchControl';

const RECIPE_COUNT = 5;
// Beyond this deltaE, linear models can miss the best recipes.
const MAX_LINEAR_DELTA_E = 8;
// Groups this small may hold fewer than five recipes, so none may be missed.
const MAX_EXHAUSTIVE_PAINT_COUNT = 3;

function validateRequest({ targetHex, maxPaintCount }) {
  if (!/^#?[0-9a-f]{6}$/i.test(targetHex)) {
    throw new RangeError(`targetHex must be #RRGGBB, received ${targetHex}`);
  }
  if (![2, 3, 4].includes(maxPaintCount)) {
    throw new RangeError(
      `maxPaintCount must be 2, 3 or 4, received ${maxPaintCount}`,
    );
  }
}

function createSearch(request) {
  return {
    target: createTarget(request.targetHex),
    maxPaintCount: request.maxPaintCount,
    ranking: createRanking(RECIPE_COUNT),
    deadline: Date.now() + (request.timeoutMs ?? SEARCH_TIMEOUT_MS),
    isCancelled: request.isCancelled ?? (() => false),
    onProgress: request.onProgress ?? (() => {}),
    completedPassCount: 0,
    isStopped: false,
  };
}

function searchTinyGroups(search, groups) {
  for (const paints of groups) {
    const maxSize = Math.min(paints.length, search.maxPaintCount);
    for (let size = 2; size <= maxSize && !shouldStop(search); size++) {
      searchAllRatios(search, paints, size);
    }
  }
}

function formatRecipe({ paints, percents, hex, deltaE, meanComponentDeltaE }) {
  const components = paints
    .map((paint, index) => ({ catalogId: paint.id, percent: percents[index] }))
    .sort((componentA, componentB) => componentB.percent - componentA.percent);
  return {
    components,
    hex,
    deltaE,
    solvent: paints[0].solvent,
    meanComponentDeltaE,
  };
}

/**
 * Finds up to five recipes for a color. docs/color-and-search.md gives the
 * rules and the method.
 * @param {object} request
 * @param {string} request.targetHex
 * @param {{id: string, hex: string, solvent: string}[]} request.paints The pool.
 * @param {number} request.maxPaintCount 2, 3 or 4. A recipe may use fewer.
 * @param {Iterable<string>} [request.ownedPaintIds] Preferred among equal recipes.
 * @param {number} [request.timeoutMs] Defaults to 8000.
 * @param {() => boolean} [request.isCancelled] Polled during the search.
 * @param {(progress: number) => void} [request.onProgress] Rises to 1.
 * @returns {{recipes: {components: {catalogId: string, percent: number}[],
 *   hex: string, deltaE: number, solvent: string, meanComponentDeltaE: number}[],
 *   isComplete: boolean}} After a timeout or cancellation, the best recipes so far.
 */
export function searchRecipes(request) {
  validateRequest(request);
  const search = createSearch(request);
  const ownedPaintIds = new Set(request.ownedPaintIds);
  const groups = createPaintGroups(request.paints, ownedPaintIds);
  searchRegions(search, groups);
  if (groups.every(paints => paints.length <= MAX_EXHAUSTIVE_PAINT_COUNT)) {
    searchTinyGroups(search, groups);
  } else if (
    getMaxDeltaE(search.ranking) > MAX_LINEAR_DELTA_E &&
    !shouldStop(search)
  ) {
    searchDistant(search, groups);
  }
  removeRedundantRecipes(search);
  search.onProgress(1);
  return {
    recipes: getTopEntries(search.ranking).map(formatRecipe),
    isComplete: !search.isStopped,
  };
}
