'worklet';

import { createSetKey, getPointPaints } from './paintGroups';
import { addToShortlist, createShortlist } from './shortlist';

const MIN_EVALUATION_COUNT = 24;
// Within this fraction of the rounding error, a mix usually displays as the target.
const EXACT_MATCH_FRACTION = 0.3;
// Makes meanDistance only a tie-break for distance.
const TIE_BREAK_WEIGHT = 1e-4;
// Closing a distance with one more paint adds about this multiple of it to meanDistance.
const CORRECTION_FACTOR = 2;

/**
 * A beam keeps the best candidates {points, weights, distance} of one paint
 * count in two lists. `nearest` holds those nearest the target. `compact` holds
 * those whose paints are nearest the target, as parents for the next level.
 * A candidate beyond squaredRadius can enter neither.
 */
export function createBeam({ model, points }, width, hasNextLevel) {
  return {
    width,
    nearest: createShortlist(Math.max(width, MIN_EVALUATION_COUNT)),
    compact: createShortlist(hasNextLevel ? width : 0),
    exactRadius: EXACT_MATCH_FRACTION * model.maxRoundingError,
    minMeanDistance: points[0].distance,
    squaredRadius: Infinity,
    setKeys: new Set(),
  };
}

/** Adds parentPoints + point. meanDistance is the weighted mean distance of those points. */
export function addToBeam(
  beam,
  parentPoints,
  point,
  weights,
  distance,
  meanDistance,
) {
  const { nearest, compact, setKeys } = beam;
  const nearestCost =
    Math.max(distance, beam.exactRadius) + TIE_BREAK_WEIGHT * meanDistance;
  const compactCost = meanDistance + CORRECTION_FACTOR * distance;
  if (nearestCost >= nearest.maxCost && compactCost >= compact.maxCost) {
    return;
  }
  const points = parentPoints.concat(point);
  const setKey = createSetKey(getPointPaints(points));
  if (setKeys.has(setKey)) {
    return;
  }
  setKeys.add(setKey);
  const candidate = { points, weights, distance };
  addToShortlist(nearest, candidate, nearestCost);
  addToShortlist(compact, candidate, compactCost);
  const compactRadius =
    (compact.maxCost - beam.minMeanDistance) / CORRECTION_FACTOR;
  beam.squaredRadius = Math.max(nearest.maxCost, compactRadius) ** 2;
}

/** Returns the distinct candidates that the next level extends. */
export function selectParents(beams) {
  const parents = beams.flatMap(({ nearest, compact, width }) =>
    compact.items.concat(nearest.items.slice(0, width)),
  );
  return Array.from(new Set(parents));
}
