'worklet';

export const SEARCH_TIMEOUT_MS = 8000;

/** Whether the search has timed out or was cancelled. Once true, it stays true. */
export function shouldStop(search) {
  if (!search.isStopped) {
    search.isStopped = Date.now() >= search.deadline || search.isCancelled();
  }
  return search.isStopped;
}

/** Reports progress. The passes are preparation, one per paint count, and the distant search. */
export function reportPass({ maxPaintCount, onProgress }, completedPassCount) {
  onProgress(completedPassCount / (maxPaintCount + 1));
}
