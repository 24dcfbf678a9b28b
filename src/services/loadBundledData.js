import paints from '../../assets/catalog.json';
import standards from '../../assets/standards.json';
import { createCatalog } from '../utils/catalog/createCatalog';

const catalog = createCatalog(paints);

/** Returns the read-only data that ships with the app. Callers share one catalog and its indexes. */
export function loadBundledData() {
  return { catalog, standards };
}
