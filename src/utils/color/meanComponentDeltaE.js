'worklet';

import { calculateDeltaE } from './deltaE';
import { convertHexToLab } from './lab';

// Above this meanComponentDeltaE the mixing formula is a poor prediction of real paint.
export const MAX_RELIABLE_MEAN_COMPONENT_DELTA_E = 16;

/**
 * Calculates the percent-weighted mean deltaE between each paint and the mix.
 * @param {{hex: string, percent: number}[]} components
 */
export function calculateMeanComponentDeltaE(components, mixedHex) {
  const mixedLab = convertHexToLab(mixedHex);
  return components.reduce(
    (sum, { hex, percent }) =>
      sum + (percent / 100) * calculateDeltaE(convertHexToLab(hex), mixedLab),
    0,
  );
}
