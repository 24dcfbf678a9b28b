import { useEffect } from 'react';
import { useServices } from './useServices';

/** Builds the catalog's indexes after the first render, one slice per task, so touches are never blocked. */
export function useCatalogIndexing() {
  const { catalog } = useServices();

  useEffect(() => {
    let timeoutId;
    function buildNextSlice() {
      if (!catalog.buildIndexes()) {
        timeoutId = setTimeout(buildNextSlice);
      }
    }
    timeoutId = setTimeout(buildNextSlice);
    return () => clearTimeout(timeoutId);
  }, [catalog]);
}
