'worklet';

import { calculateDeltaE } from '../color/deltaE';
import { convertHexToLab } from '../color/lab';
import { convertHexToLogRgb } from '../color/mixColors';
import { addToShortlist, createShortlist } from './candidates/shortlist';

/**
 * Converts the pool to the solver's paints, which are also log RGB colors, and
 * groups them by solvent. Omits repeated ids, paints without a color and
 * solvents with a single paint.
 */
export function createPaintGroups(pool, ownedPaintIds) {
  const paintsBySolvent = new Map();
  const visitedIds = new Set();
  for (let index = 0; index < pool.length; index++) {
    const { id, hex, solvent = null } = pool[index];
    if (!hex || visitedIds.has(id)) {
      continue;
    }
    visitedIds.add(id);
    if (!paintsBySolvent.has(solvent)) {
      paintsBySolvent.set(solvent, []);
    }
    const { r, g, b } = convertHexToLogRgb(hex);
    paintsBySolvent.get(solvent).push({
      index,
      id,
      hex,
      solvent,
      missingCount: ownedPaintIds.has(id) ? 0 : 1,
      r,
      g,
      b,
    });
  }
  return Array.from(paintsBySolvent.values()).filter(
    paints => paints.length >= 2,
  );
}

/** Computed on demand, because most paints of a large pool never need it. */
export function getTargetDeltaE(target, paint) {
  let deltaE = target.deltaEByPaint.get(paint.index);
  if (deltaE === undefined) {
    deltaE = calculateDeltaE(target.lab, convertHexToLab(paint.hex));
    target.deltaEByPaint.set(paint.index, deltaE);
  }
  return deltaE;
}

export function findNearestPaints(target, paints, paintCount) {
  const nearestPaints = createShortlist(paintCount);
  for (const paint of paints) {
    addToShortlist(nearestPaints, paint, getTargetDeltaE(target, paint));
  }
  return nearestPaints.items;
}

export function getPointPaints(points) {
  return points.map(point => point.paint);
}

export function countMissingPaints(paints) {
  return paints.reduce((count, paint) => count + paint.missingCount, 0);
}

/** Identifies a set of paints regardless of their order. */
export function createSetKey(paints) {
  return paints
    .map(paint => paint.index)
    .sort((indexA, indexB) => indexA - indexB)
    .join();
}
