'worklet';

// Directions fill a sphere, so about 3 * size^2 cells are occupied.
const POINT_COUNT_PER_CELL = 3;

/** Maps one coordinate of a unit vector, clamped to [-1, 1], to 0 to size - 1. */
function getCellCoordinate(value, size) {
  if (value >= 1) {
    return size - 1;
  }
  return value > -1 ? (((value + 1) * size) / 2) | 0 : 0;
}

/**
 * Indexes points, which are in ascending order of distance, by their direction
 * from the origin. Each cell is a stack with its nearest point on top.
 */
export function createDirectionGrid(points) {
  const size = Math.ceil(Math.sqrt(points.length / (3 * POINT_COUNT_PER_CELL)));
  const cells = new Array(size ** 3).fill(null);
  const cellByPointIndex = new Array(points.length).fill(null);
  for (let index = points.length - 1; index >= 0; index--) {
    const point = points[index];
    const cellX = getCellCoordinate(point.x / point.distance, size);
    const cellY = getCellCoordinate(point.y / point.distance, size);
    const cellZ = getCellCoordinate(point.z / point.distance, size);
    const cellIndex = (cellX * size + cellY) * size + cellZ;
    if (cells[cellIndex] === null) {
      cells[cellIndex] = [];
    }
    cells[cellIndex].push(point);
    cellByPointIndex[index] = cells[cellIndex];
  }
  return { size, cells, cellByPointIndex };
}

/** Removes points[pointIndex], which must be the nearest point that remains. */
export function removeNearestPoint({ cellByPointIndex }, pointIndex) {
  cellByPointIndex[pointIndex].pop();
}

/**
 * Returns the cells that hold every remaining point whose segment to `anchor`
 * passes within `radius` of the origin. Such a point is no nearer than the
 * anchor, so its direction is within 2 * radius / distance of the opposite one.
 */
export function findOppositeCells({ size, cells }, anchor, radius) {
  const { x, y, z, distance } = anchor;
  const margin = 2 * radius;
  const minX = getCellCoordinate((-x - margin) / distance, size);
  const minY = getCellCoordinate((-y - margin) / distance, size);
  const minZ = getCellCoordinate((-z - margin) / distance, size);
  const maxX = getCellCoordinate((-x + margin) / distance, size);
  const maxY = getCellCoordinate((-y + margin) / distance, size);
  const maxZ = getCellCoordinate((-z + margin) / distance, size);
  const oppositeCells = [];
  for (let cellX = minX; cellX <= maxX; cellX++) {
    for (let cellY = minY; cellY <= maxY; cellY++) {
      const rowIndex = (cellX * size + cellY) * size;
      for (let index = rowIndex + minZ; index <= rowIndex + maxZ; index++) {
        if (cells[index] !== null) {
          oppositeCells.push(cells[index]);
        }
      }
    }
  }
  return oppositeCells;
}
