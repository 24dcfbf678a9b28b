import paints from '../../assets/catalog.json';
import standards from '../../assets/standards.json';
import { createCatalog } from '../utils/catalog/createCatalog';

export function loadBundledData() {
  return { catalog: createCatalog(paints), standards };
}
