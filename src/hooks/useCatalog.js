import { useSelector } from 'react-redux';
import { selectCatalog } from '../redux/selectCatalog';
import { useServices } from './useServices';

/** Returns the bundled catalog extended with user paints and remembered barcodes. */
export function useCatalog() {
  const { catalog } = useServices();
  return useSelector(state => selectCatalog(state, catalog));
}
