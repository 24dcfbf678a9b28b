import { correctNames } from './createNames';
import { createPaint } from './createPaint';
import { indexSources } from './indexSources';
import { selectEntries } from './selectEntries';
import { getSourceHex, isColorless } from './sourceProduct';

/** Collects the corrected values of the paint `id` by field name. */
function getCorrections(id, { colorCorrections, attributeCorrections }) {
  const isForPaint = row => row.id === id;
  return Object.fromEntries([
    ...colorCorrections.filter(isForPaint).map(row => ['hex', row.hex || null]),
    ...attributeCorrections
      .filter(isForPaint)
      .map(row => [row.field, row.value]),
  ]);
}

/** A product of unknown color is listed only so that its bottle can be scanned. */
function isListed(product, paint) {
  const isColorKnown = isColorless(product) || getSourceHex(product) !== null;
  return (
    isColorKnown ||
    (paint.barcodes.length > 0 && paint.colorFamily !== undefined)
  );
}

/**
 * Builds the records of assets/catalog.json.
 * @param {object} sources From readSources.
 * @param {object} tables From readTables.
 */
export function buildCatalog(sources, tables) {
  const indexes = indexSources(sources);
  return selectEntries(sources.products, tables.ranges).flatMap(entry => {
    const paint = createPaint(
      entry,
      indexes,
      getCorrections(entry.product.id, tables),
    );
    const names = correctNames(paint.names, tables.nameCorrections);
    return isListed(entry.product, paint) ? [{ ...paint, names }] : [];
  });
}

/** Builds the records of assets/standards.json. */
export function buildStandards(sources) {
  return sources.standards.map(({ standard, number, hex }) => ({
    system: standard,
    number,
    hex,
  }));
}
