import { EMPTY_FILTERS } from '../catalog/paintFilters';

/**
 * Looks up the paints that have a record, best match first; in listing order for an empty query.
 * Paints at quantity 0 are included unless filters.isOwnedOnly is true.
 */
export function findOwnedPaints(
  catalog,
  ownedPaints,
  { query = '', filters = EMPTY_FILTERS } = {},
) {
  const ownedPaintIds = new Set();
  ownedPaints.forEach(({ catalogId, quantity }) => {
    if (quantity > 0 || !filters.isOwnedOnly) {
      ownedPaintIds.add(catalogId);
    }
  });
  return catalog.searchPaints(query, {
    filters: { ...filters, isOwnedOnly: true },
    ownedPaintIds,
  });
}
