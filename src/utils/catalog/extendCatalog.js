import { normalizeBarcode } from './barcode';
import { findClosestPaints } from './closest/findClosestPaints';
import { convertUserPaint } from './convertUserPaint';
import { createCatalog } from './createCatalog';
import { lookUpPaints } from './lookup/lookUpPaints';

/**
 * Adds the user's own paints and remembered barcodes to a catalog, and reuses its indexes.
 * Only `getPaint` returns a deleted user paint, which records may still refer to.
 * @param {object} catalog A result of createCatalog.
 */
export function extendCatalog(catalog, { userPaints, barcodeLinks }) {
  const convertedPaints = userPaints.map(convertUserPaint);
  const userPaintsById = new Map(
    convertedPaints.map(paint => [paint.id, paint]),
  );
  const userCatalog = createCatalog(
    convertedPaints.filter(paint => !paint.isDeleted),
  );

  const getPaint = id => userPaintsById.get(id) ?? catalog.getPaint(id);
  const indexSets = [userCatalog.indexes, catalog.indexes];

  function findLinkedPaint(text) {
    const barcode = normalizeBarcode(text);
    const link = barcodeLinks.find(candidate => candidate.barcode === barcode);
    const paint = link && getPaint(link.catalogId);
    return paint?.isDeleted ? undefined : paint;
  }

  return {
    paints: catalog.paints.concat(userCatalog.paints),
    getPaint,
    findPaintByBarcode: barcode =>
      catalog.findPaintByBarcode(barcode) ?? findLinkedPaint(barcode),
    searchPaints: (query, options) => lookUpPaints(indexSets, query, options),
    findClosestPaints: (hex, resultCount, options) =>
      findClosestPaints(indexSets, hex, resultCount, options),
    buildIndexes: () => catalog.buildIndexes() && userCatalog.buildIndexes(),
  };
}
