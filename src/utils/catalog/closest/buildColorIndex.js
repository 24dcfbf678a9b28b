import { convertHexToLab } from '../../color/lab';
import { visitInSlices } from '../createLazyIndex';
import { getPaintAppearance } from '../getPaintAppearance';
import { addChromaAndHue } from './deltaELowerBound';

const SLICE_LENGTH = 400;
const BUCKET_COUNT = 101;

/**
 * Builds a Map from appearance to lightness buckets. Bucket n holds the paints whose
 * CIELAB lightness rounds to n. See createLazyIndex.
 */
export function* buildColorIndex(paints) {
  const bucketsByAppearance = new Map();
  yield* visitInSlices(paints, SLICE_LENGTH, paint => {
    if (paint.hex === null) {
      return;
    }
    const appearance = getPaintAppearance(paint);
    if (!bucketsByAppearance.has(appearance)) {
      const emptyBuckets = Array.from({ length: BUCKET_COUNT }, () => []);
      bucketsByAppearance.set(appearance, emptyBuckets);
    }
    const color = addChromaAndHue(convertHexToLab(paint.hex));
    const buckets = bucketsByAppearance.get(appearance);
    buckets[Math.round(color.l)].push({ paint, color });
  });
  return bucketsByAppearance;
}
