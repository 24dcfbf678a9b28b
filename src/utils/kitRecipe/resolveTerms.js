import { choosePaints } from './choosePaints';
import { findCandidates } from './findCandidates';

// The key omits the amount, so editing an amount keeps the user's choice of paint.
const getTermKey = ({ paintText }, index) => `${index}:${paintText}`;

function findErrorCode({ paint, earlierPaints, matchCount }) {
  if (paint) {
    return earlierPaints.some(other => other?.id === paint.id)
      ? 'duplicatePaint'
      : null;
  }
  return matchCount > 0 ? 'notMixable' : 'unknownPaint';
}

/**
 * Adds {key, paint, candidates, errorCode} to each term of parseKitRecipe.
 * @param {{catalog: object, ownedPaintIds: Set<string>, chosenPaints?: Map<string, object>}} context
 *   chosenPaints holds the user's own choices by term key. The other terms follow their solvent.
 */
export function resolveTerms(terms, context) {
  const matchLists = terms.map(term => findCandidates(term.paintText, context));
  const candidateLists = matchLists.map(matches =>
    matches.filter(paint => paint.mixable),
  );
  const paints = choosePaints(
    terms.map((term, index) => {
      const chosenPaint = context.chosenPaints?.get(getTermKey(term, index));
      return chosenPaint ? [chosenPaint] : candidateLists[index];
    }),
    context.ownedPaintIds,
  );
  return terms.map((term, index) => ({
    ...term,
    key: getTermKey(term, index),
    paint: paints[index],
    candidates: candidateLists[index],
    errorCode: findErrorCode({
      paint: paints[index],
      earlierPaints: paints.slice(0, index),
      matchCount: matchLists[index].length,
    }),
  }));
}
