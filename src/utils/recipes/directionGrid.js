'worklet';

// Cells per axis of the cube [-1, 1]^3, in which each unit vector falls.
const GRID_SIZE = 12;

function getCellCoordinate(value) {
  if (value >= 1) {
    return GRID_SIZE - 1;
  }
  return value > -1 ? (((value + 1) * GRID_SIZE) / 2) | 0 : 0;
}

/**
 * Indexes points, which are in ascending order of distance, by their direction
 * from the origin. Each cell is a stack with its nearest point on top.
 */
export function createDirectionGrid(points) {
  const cells = new Array(GRID_SIZE ** 3).fill(null);
  const cellByPointIndex = new Array(points.length).fill(null);
  for (let index = points.length - 1; index >= 0; index--) {
    const point = points[index];
    const cellIndex =
      (getCellCoordinate(point.x / point.distance) * GRID_SIZE +
        getCellCoordinate(point.y / point.distance)) *
        GRID_SIZE +
      getCellCoordinate(point.z / point.distance);
    cells[cellIndex] ??= [];
    cells[cellIndex].push(point);
    cellByPointIndex[index] = cells[cellIndex];
  }
  return { cells, cellByPointIndex };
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
export function findOppositeCells({ cells }, { x, y, z, distance }, radius) {
  const reach = 2 * radius;
  const minY = getCellCoordinate((-y - reach) / distance);
  const minZ = getCellCoordinate((-z - reach) / distance);
  const maxX = getCellCoordinate((-x + reach) / distance);
  const maxY = getCellCoordinate((-y + reach) / distance);
  const maxZ = getCellCoordinate((-z + reach) / distance);
  const oppositeCells = [];
  for (
    let cellX = getCellCoordinate((-x - reach) / distance);
    cellX <= maxX;
    cellX++
  ) {
    for (let cellY = minY; cellY <= maxY; cellY++) {
      const rowIndex = (cellX * GRID_SIZE + cellY) * GRID_SIZE;
      for (let index = rowIndex + minZ; index <= rowIndex + maxZ; index++) {
        if (cells[index] !== null) {
          oppositeCells.push(cells[index]);
        }
      }
    }
  }
  return oppositeCells;
}
