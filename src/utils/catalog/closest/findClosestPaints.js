import { calculateDeltaE } from '../../color/deltaE';
import { convertHexToLab } from '../../color/lab';
import {
  addChromaAndHue,
  calculateSquaredChromaticBound,
  calculateSquaredLightnessBound,
} from './deltaELowerBound';

// Keeps floating-point error from pruning a paint that ties with the last match.
const TOLERANCE = 1e-9;

/** Orders matches by ΔE, then core products first, then by id. */
function compareMatches(matchA, matchB) {
  return (
    matchA.deltaE - matchB.deltaE ||
    matchB.paint.isCore - matchA.paint.isCore ||
    (matchA.paint.id < matchB.paint.id ? -1 : 1)
  );
}

/**
 * Finds the paints with the lowest CIEDE2000 difference from hex, as a full scan would.
 * It visits lightness buckets outward from the target and skips each paint whose lower
 * bound exceeds the last match so far.
 * @param {object[]} indexSets The `indexes` of each catalog to search.
 * @param {{appearance?: string, filter?: (paint: object) => boolean}} options
 *   appearance is a result of getPaintAppearance.
 * @returns {{paint: object, deltaE: number}[]} In ascending order; deltaE is not rounded.
 */
export function findClosestPaints(
  indexSets,
  hex,
  resultCount,
  { appearance = 'solid', filter = () => true } = {},
) {
  const target = addChromaAndHue(convertHexToLab(hex));
  const matches = [];
  let squaredLimit = Infinity;

  function addCandidate({ paint, color }) {
    const deltaE = calculateDeltaE(target, color);
    if (deltaE * deltaE > squaredLimit) {
      return;
    }
    matches.push({ paint, deltaE });
    matches.sort(compareMatches).splice(resultCount);
    if (matches.length === resultCount && resultCount > 0) {
      squaredLimit = matches[resultCount - 1].deltaE ** 2 + TOLERANCE;
    }
  }

  function scanBucket(bucket, lightness) {
    // The lightness bound grows with distance, so the bucket's nearest edge bounds all of it.
    const nearestLightness = Math.min(
      Math.max(target.l, lightness - 0.5),
      lightness + 0.5,
    );
    const lightnessBound = calculateSquaredLightnessBound(
      target.l,
      nearestLightness,
    );
    if (lightnessBound > squaredLimit) {
      return;
    }
    for (let index = bucket.length - 1; index >= 0; index -= 1) {
      const entry = bucket[index];
      const bound =
        lightnessBound + calculateSquaredChromaticBound(target, entry.color);
      if (bound <= squaredLimit && filter(entry.paint)) {
        addCandidate(entry);
      }
    }
  }

  const center = Math.round(target.l);
  indexSets.forEach(indexes => {
    const buckets = indexes.color.getIndex().get(appearance) ?? [];
    for (let offset = 0; offset < buckets.length; offset += 1) {
      if (center + offset < buckets.length) {
        scanBucket(buckets[center + offset], center + offset);
      }
      if (offset > 0 && offset <= center) {
        scanBucket(buckets[center - offset], center - offset);
      }
    }
  });
  return matches;
}
