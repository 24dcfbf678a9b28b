import { searchRecipes } from '../../src/utils/recipes/searchRecipes';

/**
 * Stands in for the search worker service. The search runs on the calling
 * thread, after one turn of the event loop in which the caller can cancel it.
 * @param {{failures?: Set<string>}} [options] The failure "search" rejects.
 */
export function createPreviewSearchWorker({ failures = new Set() } = {}) {
  return {
    async searchRecipes(request, { onProgress, signal } = {}) {
      await new Promise(resolve => setTimeout(resolve, 0));
      if (failures.has('search')) {
        throw new Error('Simulated failure of the search runtime');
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
