'worklet';

import { DELTA_E_STEP } from '../percents/optimizePercents';
import { getMaxDeltaE } from '../ranking';

// A model's error grows with the square of the deltaE beyond its region's minimum.
const MODEL_ERROR_FACTOR = 0.15;

/** Returns the model distance beyond which no mix of the region can rank. */
export function getSearchRadius({ ranking }, { model, deltaE }) {
  const maxDeltaE = getMaxDeltaE(ranking) + DELTA_E_STEP / 2;
  const excess = Math.max(maxDeltaE - deltaE, 0);
  return maxDeltaE + model.maxRoundingError + MODEL_ERROR_FACTOR * excess ** 2;
}

/** Returns the lowest deltaE that the same allowance for model error admits at `distance`. */
export function estimateMinDeltaE({ deltaE }, distance) {
  if (distance <= deltaE) {
    return Math.max(distance, 0);
  }
  const root = Math.sqrt(1 + 4 * MODEL_ERROR_FACTOR * (distance - deltaE));
  return deltaE + (root - 1) / (2 * MODEL_ERROR_FACTOR);
}
