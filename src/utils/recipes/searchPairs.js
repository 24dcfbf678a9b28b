'worklet';

import { evaluateCandidates, getSearchRadius } from './evaluateCandidates';
import { canEnterRanking } from './ranking';
import { getRegionPoints } from './regions';
import { shouldStop } from './searchControl';
import { addToShortlist, createShortlist } from './shortlist';

import {
  addScaledVector,
  calculateLength,
  ORIGIN,
  scaleVector,
} from './vector';

const MAX_PARTNER_COUNT = 16;
const MIN_WEIGHT = 0.01;
const NORMAL_SAMPLE_COUNT = 32;
// A paint's true deltaE is rarely below this fraction of its model distance.
const MIN_DELTA_E_PER_DISTANCE = 0.7;

/** Returns a unit vector with most of the points on its positive side. */
function findInwardNormal({ face, model }, points) {
  let sum = face.foot;
  if (face.distance < model.maxRoundingError) {
    sum = ORIGIN;
    const stride = Math.ceil(points.length / NORMAL_SAMPLE_COUNT);
    for (let index = 0; index < points.length; index += stride) {
      const point = points[index];
      sum = addScaledVector(sum, point, 1 / (point.distance + 1));
    }
  }
  return scaleVector(sum, 1 / (calculateLength(sum) || 1));
}

/** Finds the points whose segment to `anchor` passes nearest the origin, within radius. */
function findPartners(anchor, points, startIndex, radius) {
  const partners = createShortlist(MAX_PARTNER_COUNT);
  const { x, y, z, distance } = anchor;
  // A partner is no nearer than the anchor, so it lies in a cone opposite to it.
  const maxProjection = (2 * radius * radius) / distance - distance;
  for (let index = startIndex; index < points.length; index++) {
    const point = points[index];
    const dotProduct = x * point.x + y * point.y + z * point.z;
    if (dotProduct > maxProjection * point.distance) {
      continue;
    }
    const gain = distance * distance - dotProduct;
    const squaredLength = gain + point.distance * point.distance - dotProduct;
    const weight =
      gain > MIN_WEIGHT * squaredLength ? gain / squaredLength : MIN_WEIGHT;
    const squaredDistance =
      distance * distance + weight * (weight * squaredLength - 2 * gain);
    if (
      squaredDistance <= radius * radius &&
      squaredDistance < partners.maxCost
    ) {
      const candidate = {
        points: [anchor, point],
        weights: [1 - weight, weight],
        distance: Math.sqrt(Math.abs(squaredDistance)),
      };
      addToShortlist(partners, candidate, squaredDistance);
    }
  }
  return partners.items;
}

/** Ranks the two-paint recipes of a region. Each pair is visited from its nearer paint. */
export function searchPairs(search, region) {
  const points = getRegionPoints(region);
  const normal = findInwardNormal(region, points);
  const minMissingCount = points.some(point => point.paint.missingCount === 0)
    ? 0
    : 1;
  let radius = Infinity;
  let outerPoints = points;
  let outerIndex = 0;
  for (let index = 0; index < points.length && !shouldStop(search); index++) {
    const anchor = points[index];
    if (outerPoints[outerIndex] === anchor) {
      outerIndex++;
    }
    const bestRank = {
      deltaE: 0,
      paintCount: 2,
      missingCount: anchor.paint.missingCount + minMissingCount,
      meanComponentDeltaE: anchor.distance * MIN_DELTA_E_PER_DISTANCE,
    };
    if (!canEnterRanking(search.ranking, bestRank)) {
      if (anchor.paint.missingCount === minMissingCount) {
        return;
      }
      continue;
    }
    const isOuter =
      anchor.x * normal.x + anchor.y * normal.y + anchor.z * normal.z <= radius;
    const partners = isOuter
      ? findPartners(anchor, points, index + 1, radius)
      : findPartners(anchor, outerPoints, outerIndex, radius);
    if (partners.length > 0) {
      evaluateCandidates(search, region, partners);
      const nextRadius = getSearchRadius(search, region);
      if (nextRadius < radius) {
        radius = nextRadius;
        outerPoints = outerPoints
          .slice(outerIndex)
          .filter(
            point =>
              point.x * normal.x + point.y * normal.y + point.z * normal.z <=
              nextRadius,
          );
        outerIndex = 0;
      }
    }
  }
}
