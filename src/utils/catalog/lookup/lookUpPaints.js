import { appendToGroup } from '../../collections/appendToGroup';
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

/** Calls addMatch(paint, rank) in listing order for each paint that matches every word. */
function visitMatches(lookupIndex, words, addMatch) {
  const { sortedPaints, fields } = lookupIndex;
  if (words.length === 0) {
    sortedPaints.forEach(paint => addMatch(paint, 0));
    return;
  }
  const scores = scorePaints(lookupIndex, words);
  const bonuses = new Uint8Array(sortedPaints.length);
  const wholeNameMatches = fields.name.findWholeTextMatches(words.join(''));
  raiseScores(bonuses, wholeNameMatches, WHOLE_NAME_WEIGHT);
  sortedPaints.forEach((paint, index) => {
    const score = scores[index];
    if (score > 0) {
      const coreBonus = paint.isCore ? CORE_WEIGHT : 0;
      addMatch(paint, score * SCORE_WEIGHT + coreBonus + bonuses[index]);
    }
  });
}

/**
 * Returns the matching paints of all lookupIndexes, best first. An empty query matches all.
 * @param {{filters?: object, ownedPaintIds?: Set<string>}} options filters may be partial.
 */
export function lookUpPaints(
  lookupIndexes,
  query,
  { filters, ownedPaintIds = new Set() } = {},
) {
  const words = splitQuery(query);
  if (words.length === 0 && query.trim() !== '') {
    return [];
  }
  const allFilters = { ...EMPTY_FILTERS, ...filters };
  const isFiltered = countActiveFilters(allFilters) > 0;
  // Ranks take few distinct values, so grouping by rank is much faster than a comparison sort.
  const paintsByRank = new Map();
  function addMatch(paint, rank) {
    if (!isFiltered || matchesFilters(paint, allFilters, ownedPaintIds)) {
      const ownedBonus = ownedPaintIds.has(paint.id) ? OWNED_WEIGHT : 0;
      appendToGroup(paintsByRank, rank + ownedBonus, paint);
    }
  }
  lookupIndexes.forEach(index => visitMatches(index, words, addMatch));
  const ranks = Array.from(paintsByRank.keys()).sort(
    (rankA, rankB) => rankB - rankA,
  );
  return [].concat(...ranks.map(rank => paintsByRank.get(rank)));
}
