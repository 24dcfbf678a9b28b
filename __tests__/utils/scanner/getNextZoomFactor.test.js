import { getNextZoomFactor } from '../../../src/utils/scanner/getNextZoomFactor';

test.each([
  [1, 10, 2],
  [2, 10, 3],
  [3, 10, 1],
  [2, 2.5, 1],
  [1, 1, 1],
])(
  'from %d× with a maximum of %d× goes to %d×',
  (zoomFactor, maxZoom, expectedFactor) => {
    expect(getNextZoomFactor(zoomFactor, maxZoom)).toBe(expectedFactor);
  },
);
