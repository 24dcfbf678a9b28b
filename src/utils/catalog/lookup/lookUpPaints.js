import {
  countActiveFilters,
  EMPTY_FILTERS,
  matchesFilters,
} from '../paintFilters';
import { raiseScores, scorePaints } from './scorePaints';
import { splitQuery } from './splitText';

// Each weight exceeds the sum of those below it, so a rank compares them in this order.
const SCORE_WEIGHT = 8;
const OWNED_WEIGHT = 4;
const CORE_WEIGHT = 2;
const WHOLE_NAME_WEIGHT = 1;

/** Returns each paint's rank in listing order, before ownership; 0 means no match. */
function rankPaints(indexes, words) {
  const paints = indexes.order.getIndex();
  if (words.length === 0) {
    return new Uint32Array(paints.length).fill(SCORE_WEIGHT);
  }
  const lookupIndex = indexes.lookup.getIndex();
  const scores = scorePaints(lookupIndex, words);
  const ranks = new Uint32Array(paints.length);
  const { findWholeTextMatches } = lookupIndex.fields.name;
  raiseScores(ranks, findWholeTextMatches(words.join('')), WHOLE_NAME_WEIGHT);
  for (let index = paints.length - 1; index >= 0; index -= 1) {
    const score = scores[index];
    if (score > 0) {
      const coreBonus = paints[index].isCore ? CORE_WEIGHT : 0;
      ranks[index] += score * SCORE_WEIGHT + coreBonus;
    }
  }
  return ranks;
}

/**
 * Returns the paints that match every word of query, best first. An empty query matches all.
 * @param {object[]} indexSets The `indexes` of each catalog to search.
 * @param {{filters?: object, ownedPaintIds?: Set<string>}} options filters may be partial.
 */
export function lookUpPaints(
  indexSets,
  query,
  { filters, ownedPaintIds = new Set() } = {},
) {
  const words = splitQuery(query);
  if (words.length === 0 && query.trim() !== '') {
    return [];
  }
  // The rank needs ownership anyway, so the loop applies isOwnedOnly itself.
  const { isOwnedOnly, ...listFilters } = { ...EMPTY_FILTERS, ...filters };
  const isFiltered = countActiveFilters(listFilters) > 0;
  // Ranks are small integers, so a bucket sort replaces a much slower comparison sort.
  const paintsByRank = [];
  indexSets.forEach(indexes => {
    const ranks = rankPaints(indexes, words);
    const paints = indexes.order.getIndex();
    const paintCount = paints.length;
    for (let index = 0; index < paintCount; index += 1) {
      const rank = ranks[index];
      const paint = paints[index];
      if (
        rank >= SCORE_WEIGHT &&
        (!isFiltered || matchesFilters(paint, listFilters))
      ) {
        const isOwned = ownedPaintIds.has(paint.id);
        if (isOwned || !isOwnedOnly) {
          (paintsByRank[isOwned ? rank + OWNED_WEIGHT : rank] ??= []).push(
            paint,
          );
        }
      }
    }
  });
  return [].concat(...Object.values(paintsByRank).reverse());
}
