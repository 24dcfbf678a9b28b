import { getCupScale } from '../../../src/utils/drops/getCupScale';

test.each([
  [0.02, 0.01, 2],
  [1, 0.25, 4],
  [2.1, 0.5, 5],
  [600.6, 100, 7],
])('graduates %d ml in steps of %d ml', (volumeMl, intervalMl, tickCount) => {
  expect(getCupScale(volumeMl)).toEqual({ intervalMl, tickCount });
});
