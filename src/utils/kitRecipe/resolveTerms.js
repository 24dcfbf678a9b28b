import { choosePaints } from './choosePaints';
import { findCandidates } from './findCandidates';

function findErrorCode({ paint, earlierPaints, matchCount }) {
  if (paint) {
    return earlierPaints.includes(paint) ? 'duplicatePaint' : null;
  }
  return matchCount > 0 ? 'notMixable' : 'unknownPaint';
}

/**
 * Adds {paint, candidates, errorCode} to each term of parseKitRecipe.
 * @param {{catalog: object, ownedPaintIds: Set<string>, chosenPaints?: Map<string, object>}} context
 *   chosenPaints holds the user's own choices by paintText. The other terms follow their solvent.
 */
export function resolveTerms(terms, context) {
  const matchLists = terms.map(term => findCandidates(term.paintText, context));
  const candidateLists = matchLists.map(matches =>
    matches.filter(paint => paint.mixable),
  );
  const paints = choosePaints(
    terms.map((term, index) => {
      const chosenPaint = context.chosenPaints?.get(term.paintText);
      return chosenPaint ? [chosenPaint] : candidateLists[index];
    }),
    context.ownedPaintIds,
  );
  return terms.map((term, index) => ({
    ...term,
    paint: paints[index],
    candidates: candidateLists[index],
    errorCode: findErrorCode({
      paint: paints[index],
      earlierPaints: paints.slice(0, index),
      matchCount: matchLists[index].length,
    }),
  }));
}
