'worklet';

import {
  addScaledVector,
  calculateDotProduct,
  calculateLength,
  ORIGIN,
  scaleVector,
} from './vector';

// An edge that adds less than this to the span of the previous ones is degenerate.
const MIN_AXIS_LENGTH = 1e-6;

function createAxis(edge, previousAxes, firstPoint) {
  const coordinates = [];
  let remainder = edge;
  for (let index = 0; index < previousAxes.length; index++) {
    const { direction } = previousAxes[index];
    coordinates[index] = calculateDotProduct(remainder, direction);
    remainder = addScaledVector(remainder, direction, -coordinates[index]);
  }
  const length = calculateLength(remainder);
  const isDegenerate = length < MIN_AXIS_LENGTH;
  const unitVector = scaleVector(remainder, isDegenerate ? 0 : 1 / length);
  return {
    direction: unitVector,
    length: isDegenerate ? MIN_AXIS_LENGTH : length,
    coordinates,
    offset: calculateDotProduct(firstPoint, unitVector),
  };
}

/**
 * Orthogonalizes the edges from points[0] to the other points (Gram-Schmidt).
 * @returns {{axes: object[], foot: object}} `foot` is the point of the affine
 *   hull nearest the origin. axes[i] belongs to the edge to points[i + 1], which
 *   has `length` along `direction` and `coordinates` along the previous axes;
 *   `offset` is the coordinate of points[0].
 */
export function factorizeSimplex(points) {
  const axes = [];
  let foot = points[0];
  for (let index = 1; index < points.length; index++) {
    const edge = addScaledVector(points[index], points[0], -1);
    const axis = createAxis(edge, axes, points[0]);
    axes.push(axis);
    foot = addScaledVector(foot, axis.direction, -axis.offset);
  }
  return { axes, foot };
}

/** Returns the weights of the point of the affine hull nearest `point`. They may be negative. */
export function solveAffineWeights(axes, point) {
  const weights = [1, 0, 0, 0];
  weights.length = axes.length + 1;
  for (let index = axes.length - 1; index >= 0; index--) {
    const { direction, offset, length } = axes[index];
    let coordinate =
      direction.x * point.x +
      direction.y * point.y +
      direction.z * point.z -
      offset;
    for (let later = index + 1; later < axes.length; later++) {
      coordinate -= axes[later].coordinates[index] * weights[later + 1];
    }
    weights[index + 1] = coordinate / length;
    weights[0] -= weights[index + 1];
  }
  return weights;
}

export function omitIndex(items, omittedIndex) {
  const remainingItems = items.slice();
  remainingItems.splice(omittedIndex, 1);
  return remainingItems;
}

/**
 * Finds the face of a simplex of 1 to 4 points that is nearest the origin.
 * @returns {{points: object[], weights: number[], foot: object, distance: number}}
 */
export function findNearestFace(points) {
  const { axes, foot } = factorizeSimplex(points);
  const weights = solveAffineWeights(axes, ORIGIN);
  let nearestFace = null;
  for (let index = 0; index < points.length; index++) {
    if (weights[index] <= 0) {
      const face = findNearestFace(omitIndex(points, index));
      if (nearestFace === null || face.distance < nearestFace.distance) {
        nearestFace = face;
      }
    }
  }
  return (
    nearestFace ?? { points, weights, foot, distance: calculateLength(foot) }
  );
}
