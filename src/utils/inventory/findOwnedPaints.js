/**
 * Looks up the paints that have a record, including those at quantity 0.
 * The best match comes first. For an empty query the result is in listing order.
 */
export function findOwnedPaints(
  catalog,
  ownedPaints,
  { query = '', filters } = {},
) {
  return catalog.searchPaints(query, {
    filters: { ...filters, isOwnedOnly: true },
    ownedPaintIds: new Set(ownedPaints.map(record => record.catalogId)),
  });
}
