import { getPaintAppearance } from '../catalog/getPaintAppearance';
import {
  calculateMeanComponentDeltaE,
  MAX_RELIABLE_MEAN_COMPONENT_DELTA_E,
} from '../color/meanComponentDeltaE';
import { mixColors } from '../color/mixColors';
import { calculateSum } from '../collections/calculateSum';
import { TOTAL_PERCENT } from './ratioLimits';

/**
 * Looks up the paints of [{catalogId, percent}] and mixes them.
 * `paint` is undefined for an unknown id, and the mix's `hex` is null if any paint has no color.
 */
export function resolveMix(storedComponents, catalog) {
  const components = storedComponents.map(({ catalogId, percent }) => {
    const paint = catalog.getPaint(catalogId);
    return { catalogId, percent, paint, hex: paint?.hex ?? null };
  });
  const hasColor = components.every(({ hex }) => hex !== null);
  return { components, hex: hasColor ? mixColors(components) : null };
}

export function needsGradualAdvice({ components, hex }) {
  return (
    hex !== null &&
    calculateMeanComponentDeltaE(components, hex) >
      MAX_RELIABLE_MEAN_COMPONENT_DELTA_E
  );
}

/** Classifies a resolved mix as 'metallic' when at least half of it is, else as 'solid'. */
export function getMixAppearance({ components }) {
  const metallicPercents = components
    .filter(({ paint }) => paint && getPaintAppearance(paint) === 'metallic')
    .map(({ percent }) => percent);
  return calculateSum(metallicPercents) >= TOTAL_PERCENT / 2
    ? 'metallic'
    : 'solid';
}
