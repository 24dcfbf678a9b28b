import { useEffect } from 'react';
import { runIndexingTask } from '../utils/catalog/runIndexingTask';
import { useServices } from './useServices';

/** Builds the catalog's indexes after the first render, in short tasks that leave time for touches. */
export function useCatalogIndexing() {
  const { catalog } = useServices();

  useEffect(() => {
    let timeoutId;
    function runNextTask() {
      if (!runIndexingTask(catalog)) {
        timeoutId = setTimeout(runNextTask);
      }
    }
    timeoutId = setTimeout(runNextTask);
    return () => clearTimeout(timeoutId);
  }, [catalog]);
}
