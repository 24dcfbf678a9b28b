'worklet';

import { calculateLength } from '../geometry/vector';
import { findNearestPaints } from '../paintGroups';
import { createLinearModelAt, projectPaints } from './linearModel';
import {
  calculateLogDistance,
  minimizeDeltaE,
  mixFace,
} from './minimizeDeltaE';
import { calculateResidual } from './target';

// Up to this deltaE, a local minimum is taken to be the only one.
const MAX_UNIMODAL_DELTA_E = 2;
const RESTART_COUNT = 4;
// Minima within this log RGB distance of each other are the same minimum.
const MIN_REGION_SEPARATION = 0.4;

function createRegion(target, paints, initialModel) {
  const { model, face } = minimizeDeltaE(target, paints, initialModel);
  // face.distance is only an estimate where the descent has stalled.
  const deltaE = calculateLength(calculateResidual(target, mixFace(face)));
  return {
    paints,
    model,
    face,
    deltaE,
    points: null,
    beams: [],

    deltaEBySetKey: new Map(),
  };
}

function containsColor(regions, color) {
  return regions.some(
    ({ model }) =>
      calculateLogDistance(model.center, color) < MIN_REGION_SEPARATION,
  );
}

/**
 * Finds the local minima of deltaE over all mixes of one solvent's paints. A
 * region is one minimum (`face`) with the linear model around it. If the paints
 * can reach the target, the only region is the target's own.
 */
export function findRegions(target, paints, targetModel) {
  const regions = [createRegion(target, paints, targetModel)];
  if (regions[0].deltaE <= MAX_UNIMODAL_DELTA_E) {
    return regions;
  }
  for (const paint of findNearestPaints(target, paints, RESTART_COUNT)) {
    if (!containsColor(regions, paint)) {
      const model = createLinearModelAt(target, paint);
      const region = createRegion(target, paints, model);
      if (!containsColor(regions, region.model.center)) {
        regions.push(region);
      }
    }
  }
  return regions;
}

/** Returns the region's paints as points of its model, nearest the target first. */
export function getRegionPoints(region) {
  if (region.points === null) {
    region.points = projectPaints(region.model, region.paints).sort(
      (pointA, pointB) => pointA.distance - pointB.distance,
    );
  }
  return region.points;
}
