import { sampleColor } from '../../../src/utils/sampler/sampleColor';

/** Samples the middle of each quadrant, in reading order. */
export function sampleQuadrants(image) {
  return [1, 3].flatMap(row =>
    [1, 3].map(column =>
      sampleColor(image, {
        x: Math.floor((image.width * column) / 4),
        y: Math.floor((image.height * row) / 4),
      }),
    ),
  );
}
