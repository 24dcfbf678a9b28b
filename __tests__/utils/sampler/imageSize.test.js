import { limitImageSize } from '../../../src/utils/sampler/imageSize';

test.each([
  [4032, 3024, 1600, 1200],
  [1440, 1920, 1200, 1600],
  [640, 480, 640, 480],
  [20000, 2, 1600, 1],
])('limits %i×%i to %i×%i', (width, height, expectedWidth, expectedHeight) => {
  expect(limitImageSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
