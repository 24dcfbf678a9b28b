'worklet';

import { factorizeSimplex, solveAffineWeights } from '../geometry/simplex';
import { calculateDotProduct, ORIGIN } from '../geometry/vector';
import { getRegionPoints } from '../model/regions';
import { getSearchRadius } from '../model/searchRadius';
import { countMissingPaints, getPointPaints } from '../paintGroups';
import { shouldStop } from '../searchControl';
import { addToBeam, createBeams } from './beam';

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

/** Extends each parent {points, weights} by each paint of the region, to paintCount paints. */
export function growBeams(search, region, parents, paintCount, width) {
  const points = getRegionPoints(region);
  // A parent may be far from the target; a final candidate may not.
  const beams =
    width > 0 && paintCount < search.maxPaintCount
      ? createBeams(region, paintCount, width, Infinity)
      : createBeams(region, paintCount, 0, getSearchRadius(search, region));
  for (const parent of parents) {
    if (!shouldStop(search)) {
      extendCandidate(parent, points, beams);
    }
  }
  return beams;
}
