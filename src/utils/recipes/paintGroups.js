'worklet';

import { calculateDeltaE } from '../color/deltaE';
import { convertHexToLab } from '../color/lab';
import { convertHexToLogRgb } from '../color/mixColors';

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
      lab: null,
      targetDeltaE: null,
    });
  }
  return Array.from(paintsBySolvent.values()).filter(
    paints => paints.length >= 2,
  );
}

// Most paints of a large pool never need these two values, so both are lazy.

export function getPaintLab(paint) {
  if (paint.lab === null) {
    paint.lab = convertHexToLab(paint.hex);
  }
  return paint.lab;
}

export function getTargetDeltaE(target, paint) {
  if (paint.targetDeltaE === null) {
    paint.targetDeltaE = calculateDeltaE(target.lab, getPaintLab(paint));
  }
  return paint.targetDeltaE;
}

/** Identifies a set of paints regardless of their order. */
export function createSetKey(paints) {
  return paints
    .map(paint => paint.index)
    .sort((indexA, indexB) => indexA - indexB)
    .join();
}
