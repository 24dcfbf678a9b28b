'worklet';

import { formatHex } from '../color/hex';
import { calculateMeanComponentDeltaE } from '../color/meanComponentDeltaE';
import { convertLogRgbToSrgb, mixLogColors } from '../color/mixColors';
import { countMissingPaints } from './paintGroups';

const RECIPE_COUNT = 5;

/** Compares anything with deltaE, paintCount, missingCount and meanComponentDeltaE. */
function compareRanks(rankA, rankB) {
  return (
    rankA.deltaE - rankB.deltaE ||
    rankA.paintCount - rankB.paintCount ||
    rankA.missingCount - rankB.missingCount ||
    rankA.meanComponentDeltaE - rankB.meanComponentDeltaE
  );
}

function createEntry({ paints, percents, deltaE }) {
  const hex = formatHex(convertLogRgbToSrgb(mixLogColors(paints, percents)));
  const components = paints.map((paint, index) => ({
    hex: paint.hex,
    percent: percents[index],
  }));
  return {
    deltaE,
    paintCount: paints.length,
    missingCount: countMissingPaints(paints),
    meanComponentDeltaE: calculateMeanComponentDeltaE(components, hex),
    paints,
    percents,
    hex,
  };
}

/** Whether `entry` does as well as `other` with the same paints or some of them. */
function supersedes(entry, other) {
  return (
    entry.deltaE <= other.deltaE &&
    entry.paints.every(paint => other.paints.includes(paint))
  );
}

/** Inserts a mix into the sorted array `ranking`, unless it is redundant. */
export function addToRanking(ranking, mix) {
  if (ranking.some(other => supersedes(other, mix))) {
    return;
  }
  const entry = createEntry(mix);
  let insertionIndex = ranking.length;
  for (let index = ranking.length - 1; index >= 0; index--) {
    if (compareRanks(entry, ranking[index]) > 0) {
      break;
    }
    if (supersedes(entry, ranking[index])) {
      ranking.splice(index, 1);
    }
    insertionIndex = index;
  }
  ranking.splice(insertionIndex, 0, entry);
}

/** Returns the highest deltaE that can still be among the results. */
export function getMaxDeltaE(ranking) {
  return ranking.length < RECIPE_COUNT
    ? Infinity
    : ranking[RECIPE_COUNT - 1].deltaE;
}

/** Whether a recipe of this rank would be among the results. */
export function canEnterRanking(ranking, rank) {
  return (
    ranking.length < RECIPE_COUNT ||
    compareRanks(rank, ranking[RECIPE_COUNT - 1]) < 0
  );
}

export function getTopEntries(ranking) {
  return ranking.slice(0, RECIPE_COUNT);
}

export function filterRankingBySolvent(ranking, solvent) {
  return ranking.filter(entry => entry.paints[0].solvent === solvent);
}

export function formatRecipe({
  paints,
  percents,
  hex,
  deltaE,
  meanComponentDeltaE,
}) {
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
