'worklet';

import { addToBeam, createBeams, selectParents } from './beam';
import { evaluateBeams } from './evaluateCandidates';
import { countMissingPaints, getPointPaints } from './paintGroups';
import { getRegionPoints } from './regions';
import { shouldStop } from './searchControl';
import { factorizeSimplex, solveAffineWeights } from './simplex';
import { calculateDotProduct, ORIGIN } from './vector';

// A point this close to the parent's affine hull adds no direction to it.
const MIN_SQUARED_HEIGHT = 1e-6;

/** Adds parent + point to the beam, unless one of the parent's paints would get no weight. */
function addExtension(beam, parent, axes, point, weight, squaredDistance) {
  const weights = solveAffineWeights(axes, point);

  for (let index = 0; index < weights.length; index++) {
    weights[index] = parent.weights[index] - weight * weights[index];
    if (weights[index] <= 0) {
      return;
    }
  }
  weights.push(weight);
  addToBeam(beam, parent.points, point, weights, squaredDistance);
}

/**
 * Projects the origin onto the affine hull of the parent and each point. This
 * is the solver's innermost loop, so its dot products are written out.
 */
function extendCandidate(parent, points, beams) {
  const { axes, foot } = factorizeSimplex(parent.points);
  const { x, y, z } = foot;
  const squaredDistance = calculateDotProduct(foot, foot);
  const uAxis = axes[0]?.direction ?? ORIGIN;
  const vAxis = axes[1]?.direction ?? ORIGIN;
  const missingCount = countMissingPaints(getPointPaints(parent.points));
  for (const point of points) {
    const gain = squaredDistance - (x * point.x + y * point.y + z * point.z);
    if (gain <= 0) {
      continue;
    }
    const u = uAxis.x * point.x + uAxis.y * point.y + uAxis.z * point.z;
    const v = vAxis.x * point.x + vAxis.y * point.y + vAxis.z * point.z;
    const squaredHeight =
      point.distance * point.distance +
      2 * gain -
      squaredDistance -
      u * u -
      v * v;
    const remainder = squaredDistance - (gain * gain) / squaredHeight;
    const beam = beams[missingCount + point.paint.missingCount];
    if (remainder < beam.squaredRadius && squaredHeight > MIN_SQUARED_HEIGHT) {
      addExtension(beam, parent, axes, point, gain / squaredHeight, remainder);
    }
  }
}

/** Selects the nearest owned paints, the nearest missing paints and those of the region's face. */
function selectSingleParents(region, width) {
  const points = getRegionPoints(region);
  const facePaints = getPointPaints(region.face.points);
  const selectedPoints = new Set([
    ...points.filter(point => point.paint.missingCount === 0).slice(0, width),
    ...points.filter(point => point.paint.missingCount === 1).slice(0, width),
    ...points.filter(point => facePaints.includes(point.paint)),
  ]);
  return Array.from(selectedPoints, point => ({
    points: [point],
    weights: [1],
  }));
}

function growBeams(search, region, parents, paintCount, width) {
  const hasNextLevel = paintCount < search.maxPaintCount;
  const beams = createBeams(region, paintCount, hasNextLevel ? width : 0);
  for (const parent of parents) {
    if (!shouldStop(search)) {
      extendCandidate(parent, region.points, beams);
    }
  }
  return beams;
}

/** Ranks the region's recipes of 3 paints, or of 4 after those of 3, by beam search. */
export function searchBeam(search, region, paintCount, width) {
  if (paintCount === 3) {
    const singleParents = selectSingleParents(region, width);
    region.beams = growBeams(search, region, singleParents, 2, width);
  }
  const parents = selectParents(region.beams);
  region.beams = growBeams(search, region, parents, paintCount, width);
  evaluateBeams(search, region, region.beams);
}
