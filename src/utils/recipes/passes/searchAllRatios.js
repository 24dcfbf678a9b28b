'worklet';

import { roundDeltaE } from '../../color/deltaE';
import { listRatios, visitCombinations } from '../combinatorics';
import { selectBestRatio } from '../percents/climbPercents';
import { addToRanking } from '../ranking';

/** Ranks each subset of `size` paints, 2 or 3, at the best of all whole percents. */
export function searchAllRatios({ target, ranking }, paints, size) {
  const ratios = listRatios(size, 1);
  visitCombinations(paints, size, subset => {
    const { percents, deltaE } = selectBestRatio(target, subset, ratios);
    addToRanking(ranking, {
      paints: subset,
      percents,
      deltaE: roundDeltaE(deltaE),
    });
  });
}
