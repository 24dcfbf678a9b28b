import { searchRecipes } from '../../src/utils/recipes/searchRecipes';

const STALLED_PROGRESS = 0.4;

/**
 * Stands in for the search worker service. The search runs on the calling
 * thread, after one turn of the event loop in which the caller can cancel it.
 * @param {{failures?: Set<string>}} [options] The failure "search" rejects, and
 *   "searchStalled" waits until the caller cancels.
 */
export function createPreviewSearchWorker({ failures = new Set() } = {}) {
  return {
    async searchRecipes(request, { onProgress, signal } = {}) {
      await new Promise(resolve => setTimeout(resolve, 0));
      if (failures.has('search')) {
        throw new Error('Simulated failure of the search runtime');
      }
      if (failures.has('searchStalled')) {
        onProgress?.(STALLED_PROGRESS);
        await new Promise(resolve => signal.addEventListener('abort', resolve));
      }
      const isCancelled = () => signal?.aborted ?? false;
      if (isCancelled()) {
        return { recipes: [], isComplete: false, isCancelled: true };
      }
      const result = searchRecipes({ ...request, isCancelled, onProgress });
      return { ...result, isCancelled: isCancelled() };
    },
  };
}
