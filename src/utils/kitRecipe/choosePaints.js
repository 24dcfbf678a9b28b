import { calculateSum } from '../collections/calculateSum';

// With at most four paints, each weight exceeds the sum of all those below it.
const SAME_SOLVENT_WEIGHT = 25;
const OWNED_WEIGHT = 5;
const SAME_RANGE_WEIGHT = 1;
// Manuals that give names without codes, such as Bandai's, use this range's names.
const DEFAULT_RANGE = 'Mr. Color';
const DEFAULT_RANGE_WEIGHT = 0.2;

const getRangeKey = ({ maker, range, solvent }) =>
  `${maker}/${range}/${solvent}`;

/** Returns the first item with the highest score, or undefined when items is empty. */
function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/**
 * Chooses one paint from each list. It prefers one solvent, then owned paints,
 * then one range, then DEFAULT_RANGE, then the earlier candidates.
 * An empty list gives undefined.
 */
export function choosePaints(candidateLists, ownedPaintIds) {
  const paintByRange = new Map(
    candidateLists.flat().map(paint => [getRangeKey(paint), paint]),
  );
  const choices = Array.from(paintByRange.values(), basePaint => {
    const scorePaint = paint =>
      (paint.solvent === basePaint.solvent ? SAME_SOLVENT_WEIGHT : 0) +
      (ownedPaintIds.has(paint.id) ? OWNED_WEIGHT : 0) +
      (paint.maker === basePaint.maker && paint.range === basePaint.range
        ? SAME_RANGE_WEIGHT
        : 0) +
      (paint.range === DEFAULT_RANGE ? DEFAULT_RANGE_WEIGHT : 0);
    const paints = candidateLists.map(list => findBest(list, scorePaint));
    return {
      paints,
      score: calculateSum(paints.filter(Boolean).map(scorePaint)),
    };
  });
  return findBest(choices, ({ score }) => score)?.paints ?? [];
}
