import path from 'node:path';
import { readCsv } from './readCsv';

/**
 * Reads the source tables.
 * @param {string} sourceDirectory Laid out as docs/catalog.md describes.
 * @param {string[]} sourceFiles Base names of the product files to read.
 */
export function readSources(sourceDirectory, sourceFiles) {
  const readSource = name => readCsv(path.join(sourceDirectory, name));
  return {
    products: sourceFiles.flatMap(sourceFile =>
      readSource(`warhub-catalog/paints/${sourceFile}.csv`).map(row => ({
        ...row,
        sourceFile,
      })),
    ),
    barcodes: readSource('warhub-catalog/barcodes.csv'),
    standards: readSource('warhub-catalog/standards.csv'),
    gaianotesNames: readSource('warhub-catalog/gaianotes-names-ja.csv'),
    colorackProducts: readSource('colorack/products.csv'),
    chineseNames: [
      ...readSource('paintlab/names-zh-hans.csv'),
      ...readSource('modelpaintpal/names-zh-hans.csv'),
    ],
  };
}
