'worklet';

export const SEARCH_TIMEOUT_MS = 8000;

/** Whether the search has timed out or was cancelled. Once true, it stays true. */
export function shouldStop(search) {
  if (!search.isStopped) {
    search.isStopped = Date.now() >= search.deadline || search.isCancelled();
  }
  return search.isStopped;
}

/** Reports that a pass has ended. Most searches skip the later passes. */
export function completePass(search) {
  // Preparation, an exact and a general pass per paint count, and the distant search.
  const passCount = 2 * (search.maxPaintCount - 1) + 2;
  search.completedPassCount++;
  search.onProgress(search.completedPassCount / passCount);
}
