import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  scheduleOnRN,
} from 'react-native-worklets';
import { packRequest, unpackRequest } from '../utils/recipes/packRequest';
import { searchRecipes } from '../utils/recipes/searchRecipes';

const PROGRESS_INTERVAL_MS = 100;

/** Runs on the search runtime. reportProgress belongs to the React Native runtime. */
function runSearch(packedRequest, cancelFlag, reportProgress) {
  'worklet';
  let lastReportTime = Date.now();
  return searchRecipes({
    ...unpackRequest(packedRequest),
    // getDirty would read the native value without a lock while it is replaced.
    isCancelled: () => cancelFlag.getBlocking(),
    onProgress: progress => {
      if (Date.now() - lastReportTime >= PROGRESS_INTERVAL_MS) {
        lastReportTime = Date.now();
        scheduleOnRN(reportProgress, progress);
      }
    },
  });
}

/** Runs recipe searches on a thread of their own, which the first search starts. */
export function createSearchWorkerService() {
  let runtime = null;
  let cancelPreviousSearch = null;

  return {
    /**
     * Cancels the previous search, because the runtime runs one at a time.
     * @param {object} request As for searchRecipes, without callbacks.
     * @param {{onProgress?: (progress: number) => void, signal?: AbortSignal}} [options]
     * @returns {Promise<{recipes: object[], isComplete: boolean, isCancelled: boolean}>}
     */
    async searchRecipes(request, { onProgress, signal } = {}) {
      if (signal?.aborted) {
        return { recipes: [], isComplete: false, isCancelled: true };
      }
      runtime ??= createWorkletRuntime({
        name: 'recipeSearch',
        enableEventLoop: false,
      });
      const cancelFlag = createSynchronizable(false);
      const cancelSearch = () => cancelFlag.setBlocking(true);
      const reportProgress = progress => {
        if (!cancelFlag.getBlocking()) {
          onProgress?.(progress);
        }
      };
      cancelPreviousSearch?.();
      cancelPreviousSearch = cancelSearch;
      signal?.addEventListener('abort', cancelSearch);
      try {
        const result = await runOnRuntimeAsync(
          runtime,
          runSearch,
          packRequest(request),
          cancelFlag,
          reportProgress,
        );
        return { ...result, isCancelled: cancelFlag.getBlocking() };
      } finally {
        signal?.removeEventListener('abort', cancelSearch);
      }
    },
  };
}
