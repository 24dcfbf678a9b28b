'worklet';

import { clampValue } from './clampValue';

export const LOUPE_PIXEL_COUNT = 9;
export const LOUPE_CELL_SIZE = 12;
export const LOUPE_DIAMETER = LOUPE_PIXEL_COUNT * LOUPE_CELL_SIZE;

const LOUPE_RADIUS = LOUPE_DIAMETER / 2;
// Leaves room for a fingertip between the crosshair and the loupe.
const LOUPE_DISTANCE = LOUPE_RADIUS + 36;
const EDGE_DISTANCE = LOUPE_RADIUS + 8;
const CROSSHAIR_TOUCH_RADIUS = 32;

/**
 * Places the loupe above the crosshair. Near the top edge it moves along an arc
 * to the side with more room, since the hand covers the area below.
 */
export function calculateLoupeCenter(crosshair, viewSize) {
  const y = Math.max(crosshair.y - LOUPE_DISTANCE, EDGE_DISTANCE);
  const horizontalDistance = Math.sqrt(
    Math.max(0, LOUPE_DISTANCE ** 2 - (crosshair.y - y) ** 2),
  );
  const direction = crosshair.x > viewSize.width / 2 ? -1 : 1;
  const x = clampValue(
    crosshair.x + direction * horizontalDistance,
    EDGE_DISTANCE,
    viewSize.width - EDGE_DISTANCE,
  );
  return { x, y };
}

export function isPointInView({ x, y }, { width, height }) {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

function calculateDistance(pointA, pointB) {
  return Math.hypot(pointA.x - pointB.x, pointA.y - pointB.y);
}

/** Tests whether a touch at `point` is on the crosshair or on its loupe. */
export function isPointOnLoupe(point, crosshair, viewSize) {
  const loupeCenter = calculateLoupeCenter(crosshair, viewSize);
  return (
    calculateDistance(point, crosshair) <= CROSSHAIR_TOUCH_RADIUS ||
    calculateDistance(point, loupeCenter) <= LOUPE_RADIUS
  );
}
