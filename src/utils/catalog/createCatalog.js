import { normalizeBarcode } from './barcode';
import { buildColorIndex } from './closest/buildColorIndex';
import { findClosestPaints } from './closest/findClosestPaints';
import { createLazyIndex, visitInSlices } from './createLazyIndex';
import { buildListingOrder } from './lookup/buildListingOrder';
import { buildLookupIndex } from './lookup/buildLookupIndex';
import { lookUpPaints } from './lookup/lookUpPaints';

const KEY_SLICE_LENGTH = 1000;
// Enough for the first screen. Building the id index costs about as much as this many scans.
const MAX_ID_SCAN_COUNT = 12;

function* buildKeyIndex(paints, listKeys) {
  const paintsByKey = new Map();
  yield* visitInSlices(paints, KEY_SLICE_LENGTH, paint =>
    listKeys(paint).forEach(key => paintsByKey.set(key, paint)),
  );
  return paintsByKey;
}

/**
 * Creates the read-only catalog. Each query builds the index that it needs on first use.
 * To do that ahead of time, call `buildIndexes` until it returns true: each call runs
 * one short slice. `getPaint` and `findPaintByBarcode` return undefined for no match.
 */
export function createCatalog(paints) {
  const orderIndex = createLazyIndex(buildListingOrder(paints));
  const indexes = {
    id: createLazyIndex(buildKeyIndex(paints, paint => [paint.id])),
    color: createLazyIndex(buildColorIndex(paints)),
    order: orderIndex,
    lookup: createLazyIndex(buildLookupIndex(orderIndex)),
    barcode: createLazyIndex(buildKeyIndex(paints, paint => paint.barcodes)),
  };
  let idScanCount = 0;

  function getPaint(id) {
    if (indexes.id.isBuilt() || idScanCount === MAX_ID_SCAN_COUNT) {
      return indexes.id.getIndex().get(id);
    }
    idScanCount += 1;
    return paints.find(paint => paint.id === id);
  }

  return {
    paints,
    indexes,
    getPaint,
    findPaintByBarcode: barcode =>
      indexes.barcode.getIndex().get(normalizeBarcode(barcode)),
    searchPaints: (query, options) => lookUpPaints([indexes], query, options),
    findClosestPaints: (hex, resultCount, options) =>
      findClosestPaints([indexes], hex, resultCount, options),
    buildIndexes: () =>
      Object.values(indexes).every(index => index.buildSlice()),
  };
}
