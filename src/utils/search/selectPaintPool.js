export const SEARCHABLE_PAINT_TYPES = [
  'acrylic',
  'lacquer',
  'enamel',
  'metallic',
  'primer',
];

export const DEFAULT_POOL_OPTIONS = {
  paintTypes: ['acrylic', 'lacquer', 'enamel'],
  makers: [],
  isOwnedOnly: false,
};

/** Returns the default options, with metallics added for a metallic target. */
export function createPoolOptions({ isMetallic }, isOwnedOnly) {
  const { paintTypes } = DEFAULT_POOL_OPTIONS;
  return {
    ...DEFAULT_POOL_OPTIONS,
    paintTypes: isMetallic ? [...paintTypes, 'metallic'] : paintTypes,
    isOwnedOnly,
  };
}

/**
 * Selects the paints that a recipe may use.
 * @param {object[]} paints Catalog and user paints.
 * @param {{paintTypes: string[], makers: string[], isOwnedOnly: boolean,
 *   ownedPaintIds: Set<string>, targetPaintId?: string}} criteria
 *   An empty makers array allows every maker.
 */
export function selectPaintPool(
  paints,
  { paintTypes, makers, isOwnedOnly, ownedPaintIds, targetPaintId },
) {
  return paints.filter(
    paint =>
      paint.mixable &&
      (!isOwnedOnly || ownedPaintIds.has(paint.id)) &&
      paintTypes.includes(paint.type) &&
      (makers.length === 0 || makers.includes(paint.maker)) &&
      paint.id !== targetPaintId,
  );
}
