'worklet';

import { addToBeam, createBeams } from '../candidates/beam';
import { evaluateBeams } from '../candidates/evaluateCandidates';
import {
  createDirectionGrid,
  findOppositeCells,
  removeNearestPoint,
} from '../geometry/directionGrid';
import { getRegionPoints } from '../model/regions';
import { getSearchRadius } from '../model/searchRadius';
import { canEnterRanking } from '../ranking';
import { shouldStop } from '../searchControl';

const MIN_WEIGHT = 0.01;
const BATCH_GROWTH_FACTOR = 2;
const MAX_BATCH_SIZE = 256;
// A paint's true deltaE is rarely below this fraction of its model distance.
const MIN_DELTA_E_PER_DISTANCE = 0.7;

/** Adds to the beams each pair of `anchor` and a point of `cells` that passes within radius of the origin. */
function collectPairs(anchor, cells, radius, beams) {
  const { x, y, z, distance } = anchor;
  const squaredDistance = distance * distance;

  const maxProjection = (2 * radius * radius) / distance - distance;
  for (const cell of cells) {
    for (const point of cell) {
      const dotProduct = x * point.x + y * point.y + z * point.z;
      if (dotProduct > maxProjection * point.distance) {
        continue;
      }
      const gain = squaredDistance - dotProduct;
      const squaredLength = gain + point.distance * point.distance - dotProduct;
      const weight =
        squaredLength > 0 ? Math.max(gain / squaredLength, MIN_WEIGHT) : 0.5;
      const remainder =
        squaredDistance + weight * (weight * squaredLength - 2 * gain);
      const beam = beams[anchor.paint.missingCount + point.paint.missingCount];
      if (remainder < beam.squaredRadius) {
        addToBeam(beam, [anchor], point, [1 - weight, weight], remainder);
      }
    }
  }
}

/** Whether an exact match could rank if `anchor` were the nearer of its two paints. */
function canAnchorRank({ ranking }, anchor, missingCount) {
  return canEnterRanking(ranking, {
    deltaE: 0,
    paintCount: 2,
    missingCount,
    meanComponentDeltaE: anchor.distance * MIN_DELTA_E_PER_DISTANCE,
  });
}

/**
 * Ranks the two-paint recipes of a region. Each pair is visited once, from its
 * nearer paint, the anchor. Anchors come nearest first and in growing batches,
 * so that the results of one batch shrink the radius for the next.
 */
export function searchPairs(search, region) {
  const points = getRegionPoints(region);
  const grid = createDirectionGrid(points);
  const hasOwnedPaint = points.some(point => point.paint.missingCount === 0);
  let index = 0;
  do {
    const batchSize = Math.min(index * BATCH_GROWTH_FACTOR + 1, MAX_BATCH_SIZE);
    const endIndex = Math.min(index + batchSize, points.length);
    const radius = getSearchRadius(search, region);
    const beams = createBeams(region, 2, 0, radius);
    for (; index < endIndex; index++) {
      removeNearestPoint(grid, index);
      const cells = findOppositeCells(grid, points[index], radius);
      collectPairs(points[index], cells, radius, beams);
    }
    evaluateBeams(search, region, beams);
  } while (
    index < points.length &&
    canAnchorRank(search, points[index], hasOwnedPaint ? 0 : 2) &&
    !shouldStop(search)
  );
}
