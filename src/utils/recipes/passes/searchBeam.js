'worklet';

import { selectParents } from '../candidates/beam';
import { evaluateBeams } from '../candidates/evaluateCandidates';
import { growBeams } from '../candidates/growBeams';
import { getRegionPoints } from '../model/regions';
import { getPointPaints } from '../paintGroups';

// The beam width is this budget divided by the number of paints.
const EXTENSION_BUDGET = 1500;
const MIN_BEAM_WIDTH = 5;

/** Selects the nearest owned paints, the nearest missing paints and those of the region's face. */
function selectSingleParents(region, width) {
  const points = getRegionPoints(region);
  const facePaints = getPointPaints(region.face.points);
  const selectedPoints = new Set([
    ...points.filter(point => point.paint.missingCount === 0).slice(0, width),
    ...points.filter(point => point.paint.missingCount === 1).slice(0, width),
    ...points.filter(point => facePaints.includes(point.paint)),
  ]);
  return Array.from(selectedPoints, point => ({
    points: [point],
    weights: [1],
  }));
}

/** Ranks the region's recipes of 3 paints, or of 4 after those of 3, by beam search. */
export function searchBeam(search, region, paintCount) {
  const width = Math.max(
    Math.ceil(EXTENSION_BUDGET / region.paints.length),
    MIN_BEAM_WIDTH,
  );
  if (paintCount === 3) {
    const singleParents = selectSingleParents(region, width);
    region.beams = growBeams(search, region, singleParents, 2, width);
  }
  const parents = selectParents(region.beams);
  region.beams = growBeams(search, region, parents, paintCount, width);
  evaluateBeams(search, region, region.beams);
}
