import { findNearestFace } from '../../../src/utils/recipes/geometry/simplex';

function createPoints(coordinates) {
  return coordinates.map(([x, y, z]) => ({ x, y, z }));
}

test.each([
  [
    'the middle of a segment',
    [
      [-1, 2, 0],
      [3, 2, 0],
    ],
    [0.75, 0.25],
    2,
  ],
  [
    'the end of a segment',
    [
      [3, 4, 0],
      [9, 4, 0],
    ],
    [1],
    5,
  ],
  [
    'an edge of a triangle',
    [
      [-1, 2, 0],
      [1, 2, 0],
      [0, 9, 0],
    ],
    [0.5, 0.5],
    2,
  ],
  [
    'the span of collinear points',
    [
      [-1, 2, 0],
      [1, 2, 0],
      [5, 2, 0],
    ],
    [0.5, 0.5],
    2,
  ],
  [
    'one of two equal points',
    [
      [3, 4, 0],
      [3, 4, 0],
    ],
    [1],
    5,
  ],
  [
    'the inside of a tetrahedron',
    [
      [1, 0, 0],
      [0, 1, 0],
      [0, 0, 1],
      [-1, -1, -1],
    ],
    [0.25, 0.25, 0.25, 0.25],
    0,
  ],
])(
  'finds the point nearest the origin in %s',
  (_, coordinates, weights, distance) => {
    expect(findNearestFace(createPoints(coordinates))).toMatchObject({
      weights: weights.map(weight => expect.closeTo(weight, 9)),
      distance: expect.closeTo(distance, 9),
    });
  },
);
