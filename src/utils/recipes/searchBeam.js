'worklet';

import { evaluateCandidates } from './evaluateCandidates';
import { createSetKey } from './paintGroups';
import { getRegionPoints } from './regions';
import { shouldStop } from './searchControl';
import { addToShortlist, createShortlist } from './shortlist';
import { factorizeSimplex, ORIGIN, solveAffineWeights } from './simplex';
import { calculateDotProduct } from './vector';

const MIN_BEAM_WIDTH = 6;
// Small pools afford a wider beam: about this many extensions per list.
const EXTENSION_BUDGET = 1000;
const MIN_CANDIDATE_COUNT = 24;
// Within this fraction of the rounding error, a mix usually displays as the target.
const EXACT_MATCH_FRACTION = 0.3;
// Makes meanDistance a tie-break for distance.
const TIE_BREAK_WEIGHT = 1e-4;
// Closing a distance with one more paint raises meanDistance about this many times as much.
const CORRECTION_FACTOR = 2;
const MIN_SQUARED_HEIGHT = 1e-6;

function getBeamWidth({ paints }) {
  return Math.max(MIN_BEAM_WIDTH, Math.ceil(EXTENSION_BUDGET / paints.length));
}

function createBeam(region, hasNextLevel) {
  const width = getBeamWidth(region);
  return {
    nearest: createShortlist(Math.max(width, MIN_CANDIDATE_COUNT)),
    compact: hasNextLevel ? createShortlist(width) : null,
    exactRadius: EXACT_MATCH_FRACTION * region.model.maxRoundingError,
    minMeanDistance: region.points[0].distance,
    squaredRadius: Infinity,
    visitedKeys: new Set(),
  };
}

function addExtension(beam, parent, axes, point, weight, distance) {
  const weights = solveAffineWeights(axes, point);
  let meanDistance = weight * point.distance;
  for (let index = 0; index < weights.length; index++) {
    weights[index] = parent.weights[index] - weight * weights[index];
    if (weights[index] <= 0) {
      return;
    }
    meanDistance += weights[index] * parent.points[index].distance;
  }
  const { nearest, compact, exactRadius } = beam;
  const nearestCost =
    Math.max(distance, exactRadius) + TIE_BREAK_WEIGHT * meanDistance;
  const compactCost = meanDistance + CORRECTION_FACTOR * distance;
  const isNearest = nearestCost < nearest.maxCost;
  const isCompact = compact !== null && compactCost < compact.maxCost;
  if (!isNearest && !isCompact) {
    return;
  }
  const points = parent.points.concat(point);
  const key = createSetKey(points.map(({ paint }) => paint));
  if (beam.visitedKeys.has(key)) {
    return;
  }
  beam.visitedKeys.add(key);
  weights.push(weight);
  const candidate = { points, weights, distance };
  if (isNearest) {
    addToShortlist(nearest, candidate, nearestCost);
  }
  if (isCompact) {
    addToShortlist(compact, candidate, compactCost);
  }
  const compactRadius = compact
    ? (compact.maxCost - beam.minMeanDistance) / CORRECTION_FACTOR
    : 0;
  beam.squaredRadius = Math.max(nearest.maxCost, compactRadius) ** 2;
}

function extendCandidate(parent, points, beams) {
  const { axes, foot } = factorizeSimplex(parent.points);
  const first = axes[0]?.direction ?? ORIGIN;
  const second = axes[1]?.direction ?? ORIGIN;
  const squaredDistance = calculateDotProduct(foot, foot);
  const { x, y, z } = foot;
  const missingCount = parent.points.reduce(
    (count, point) => count + point.paint.missingCount,
    0,
  );
  for (const point of points) {
    const gain = squaredDistance - (x * point.x + y * point.y + z * point.z);
    if (gain <= 0) {
      continue;
    }
    const u = first.x * point.x + first.y * point.y + first.z * point.z;
    const v = second.x * point.x + second.y * point.y + second.z * point.z;
    const squaredHeight =
      point.distance * point.distance +
      2 * gain -
      squaredDistance -
      u * u -
      v * v;
    const remainder = squaredDistance - (gain * gain) / squaredHeight;
    const beam = beams[missingCount + point.paint.missingCount];
    if (remainder < beam.squaredRadius && squaredHeight > MIN_SQUARED_HEIGHT) {
      const distance = remainder > 0 ? Math.sqrt(remainder) : 0;
      addExtension(beam, parent, axes, point, gain / squaredHeight, distance);
    }
  }
}

function selectSingleParents(region) {
  const points = getRegionPoints(region);
  const width = getBeamWidth(region);
  const facePaints = region.face.points.map(point => point.paint);
  const counts = [0, 0];
  return points
    .filter(
      ({ paint }) =>
        counts[paint.missingCount]++ < width || facePaints.includes(paint),
    )
    .map(point => ({
      points: [point],
      weights: [1],
      distance: point.distance,
    }));
}

function selectParents(region) {
  const width = getBeamWidth(region);
  const parents = region.beams.flatMap(({ nearest, compact }) =>
    compact.items.concat(nearest.items.slice(0, width)),
  );
  return Array.from(new Set(parents));
}

function growBeams(search, region, parents, paintCount) {
  const hasNextLevel = paintCount < search.maxPaintCount;
  const beams = Array.from({ length: paintCount + 1 }, () =>
    createBeam(region, hasNextLevel),
  );
  for (const parent of parents) {
    if (!shouldStop(search)) {
      extendCandidate(parent, region.points, beams);
    }
  }
  region.beams = beams;
}

export function searchBeam(search, region, paintCount) {
  if (paintCount === 3) {
    growBeams(search, region, selectSingleParents(region), 2);
  }
  growBeams(search, region, selectParents(region), paintCount);
  for (const { nearest } of region.beams) {
    evaluateCandidates(search, region, nearest.items);
  }
}
