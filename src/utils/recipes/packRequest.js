'worklet';

/**
 * Packs a search request into one string. A worklet runtime receives a string
 * in one native call, but an array of objects in one call per object and per
 * property.
 */
export function packRequest({
  targetHex,
  paints,
  maxPaintCount,
  ownedPaintIds,
}) {
  return JSON.stringify({
    targetHex,
    maxPaintCount,
    ownedPaintIds: Array.from(ownedPaintIds ?? []),
    ids: paints.map(paint => paint.id),
    hexes: paints.map(paint => paint.hex),
    solvents: paints.map(paint => paint.solvent),
  });
}

export function unpackRequest(packedRequest) {
  const { targetHex, maxPaintCount, ownedPaintIds, ids, hexes, solvents } =
    JSON.parse(packedRequest);
  const paints = ids.map((id, index) => ({
    id,
    hex: hexes[index],
    solvent: solvents[index],
  }));
  return { targetHex, paints, maxPaintCount, ownedPaintIds };
}
