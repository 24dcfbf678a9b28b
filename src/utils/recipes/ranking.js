'worklet';

import { formatHex } from '../color/hex';
import { calculateMeanComponentDeltaE } from '../color/meanComponentDeltaE';
import { convertLogRgbToSrgb, mixLogColors } from '../color/mixColors';
import { countMissingPaints } from './paintGroups';

/**
 * A ranking holds every recipe found, best first. While it has fewer than
 * resultCount, the search looks for recipes up to deltaELimit.
 */
export function createRanking(resultCount) {
  return { entries: [], resultCount, deltaELimit: Infinity };
}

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

/** Whether `other` does as well as `mix` with the same paints or some of them. */
function isSupersededBy(mix, other) {
  return (
    other.deltaE <= mix.deltaE &&
    other.paints.every(paint => mix.paints.includes(paint))
  );
}

/** Adds a mix {paints, percents, deltaE} unless it is redundant, and evicts those that it makes redundant. */
export function addToRanking(ranking, mix) {
  if (ranking.entries.some(other => isSupersededBy(mix, other))) {
    return;
  }
  const entry = createEntry(mix);
  const entries = ranking.entries.filter(other => !isSupersededBy(other, mix));
  const index = entries.findIndex(other => compareRanks(entry, other) < 0);
  entries.splice(index === -1 ? entries.length : index, 0, entry);
  ranking.entries = entries;
}

export function isRankingFull({ entries, resultCount }) {
  return entries.length >= resultCount;
}

/** Returns the highest deltaE that can still be among the results. */
export function getMaxDeltaE({ entries, resultCount, deltaELimit }) {
  return entries[resultCount - 1]?.deltaE ?? deltaELimit;
}

/** Whether a recipe of this rank would be among the results. */
export function canEnterRanking({ entries, resultCount, deltaELimit }, rank) {
  return entries.length < resultCount
    ? rank.deltaE <= deltaELimit
    : compareRanks(rank, entries[resultCount - 1]) < 0;
}

export function getTopEntries({ entries, resultCount }) {
  return entries.slice(0, resultCount);
}

/** Returns the paints of each of the best recipeCount recipes that use `solvent`. */
export function getTopPaintSets({ entries }, solvent, recipeCount) {
  return entries
    .filter(entry => entry.paints[0].solvent === solvent)
    .slice(0, recipeCount)
    .map(entry => entry.paints);
}
