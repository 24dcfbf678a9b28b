import { compareMakers } from '../catalog/makers';
import { comparePaintCodes } from '../catalog/paintLabels';

function comparePaints(paintA, paintB) {
  if (!paintA || !paintB) {
    return Number(!paintA) - Number(!paintB);
  }
  if (paintA.maker !== paintB.maker) {
    return compareMakers(paintA.maker, paintB.maker);
  }
  if (paintA.range !== paintB.range) {
    return paintA.range < paintB.range ? -1 : 1;
  }
  return comparePaintCodes(paintA.code, paintB.code);
}

/** Sorts catalogIds as a shop displays paints: by maker, range and code. Unknown paints are last. */
export function sortByProductLine(catalogIds, getPaint) {
  return catalogIds
    .map(catalogId => ({ catalogId, paint: getPaint(catalogId) }))
    .sort((left, right) => comparePaints(left.paint, right.paint))
    .map(({ catalogId }) => catalogId);
}
