'worklet';

import { createSetKey, getPointPaints } from '../paintGroups';
import { addToShortlist, createShortlist } from './shortlist';

const EVALUATION_COUNT = 24;
// Beyond this distance from its region's minimum, a model orders candidates poorly.
const MAX_ACCURATE_DISTANCE = 3;
const INACCURATE_EVALUATION_COUNT = 128;
// Within this fraction of the rounding error, a mix usually displays as the target.
const EXACT_MATCH_FRACTION = 0.3;
// Makes meanDistance only a tie-break for distance.
const TIE_BREAK_WEIGHT = 1e-4;
// Closing a distance with one more paint adds about this multiple of it to meanDistance.
const CORRECTION_FACTOR = 2;

/**
 * Creates one beam per number of missing paints, so that candidates of owned
 * paints are never crowded out. A candidate is {points, weights, distance}.
 *
 * A beam has two lists: `nearest` for the mixes nearest the target, and
 * `compact` for those whose paints are nearest it. The first parentCount of each
 * are extended at the next level. Beyond squaredRadius, a mix can enter neither.
 */
export function createBeams(
  { model, points, deltaE },
  paintCount,
  parentCount,
  radius,
) {
  const isInaccurate =
    parentCount === 0 && radius > deltaE + MAX_ACCURATE_DISTANCE;
  const evaluationCount = isInaccurate
    ? INACCURATE_EVALUATION_COUNT
    : EVALUATION_COUNT;
  return Array.from({ length: paintCount + 1 }, () => ({
    nearest: createShortlist(Math.max(parentCount, evaluationCount)),
    compact: createShortlist(parentCount),
    exactRadius: EXACT_MATCH_FRACTION * model.maxRoundingError,
    minMeanDistance: points[0].distance,
    squaredRadius: radius * radius,
    setKeys: new Set(),
  }));
}

/** Adds the mix of parentPoints and point, whose weight is the last of `weights`. */
export function addToBeam(beam, parentPoints, point, weights, squaredDistance) {
  const { nearest, compact } = beam;
  const distance = squaredDistance > 0 ? Math.sqrt(squaredDistance) : 0;
  let meanDistance = weights[parentPoints.length] * point.distance;
  for (let index = 0; index < parentPoints.length; index++) {
    meanDistance += weights[index] * parentPoints[index].distance;
  }
  const nearestCost =
    Math.max(distance, beam.exactRadius) + TIE_BREAK_WEIGHT * meanDistance;
  const compactCost = meanDistance + CORRECTION_FACTOR * distance;
  if (nearestCost >= nearest.maxCost && compactCost >= compact.maxCost) {
    return;
  }
  const points = parentPoints.concat(point);
  const setKey = createSetKey(getPointPaints(points));
  if (beam.setKeys.has(setKey)) {
    return;
  }
  beam.setKeys.add(setKey);
  const candidate = { points, weights, distance };
  addToShortlist(nearest, candidate, nearestCost);
  addToShortlist(compact, candidate, compactCost);
  const compactRadius =
    (compact.maxCost - beam.minMeanDistance) / CORRECTION_FACTOR;
  const radius = Math.max(nearest.maxCost, compactRadius);
  beam.squaredRadius = Math.min(beam.squaredRadius, radius * radius);
}

/** Returns the distinct candidates that the next level extends. */
export function selectParents(beams) {
  const parents = beams.flatMap(({ nearest, compact }) =>
    compact.items.concat(nearest.items.slice(0, compact.capacity)),
  );
  return Array.from(new Set(parents));
}
