import { chooseColorFamily } from './chooseColorFamily';
import { classifyProduct } from './classifyProduct';
import { createNames } from './createNames';
import { formatCode } from './formatCode';
import {
  getSourceHex,
  isColorless,
  isCoreProduct,
  SIZE_SUFFIX,
} from './sourceProduct';

function findRow(rowsById, sourceIds) {
  return sourceIds.map(id => rowsById.get(id)).find(Boolean);
}

function isMixable(product, { hex, solvent, type, category }) {
  return (
    hex !== null &&
    solvent !== null &&
    type !== 'clear' &&
    (category === 'bottleColor' || category === 'primer') &&
    product.container !== 'spray'
  );
}

/**
 * Builds one CatalogPaint.
 * @param {{product: object, sourceIds: string[]}} entry From selectEntries.
 * @param {object} indexes From indexSources.
 * @param {object} corrections This paint's corrected values by field name.
 */
export function createPaint({ product, sourceIds }, indexes, corrections) {
  const isCore = isCoreProduct(product);
  const japaneseRow = findRow(indexes.japaneseRowsById, sourceIds);
  const names = createNames({
    // Core products of one name are separate entries that differ by their size.
    englishName: isCore
      ? product.name_en
      : product.name_en.replace(SIZE_SUFFIX, ''),
    japaneseName: japaneseRow?.name_ja,
    chineseName: findRow(indexes.chineseRowsById, sourceIds)?.name_zh_hans,
  });
  const { type, category, finish, solvent } = classifyProduct(
    product,
    japaneseRow?.finish_ja,
    corrections,
  );
  const { hex = isColorless(product) ? null : getSourceHex(product) } =
    corrections;
  const {
    colorFamily = isColorless(product)
      ? 'clear'
      : chooseColorFamily({ name: names.en, hex, type }),
  } = corrections;
  const barcodes = sourceIds.flatMap(id => indexes.barcodesById.get(id) ?? []);

  return {
    id: product.id,
    maker: product.rangeRow.maker,
    range: product.rangeRow.range,
    code: formatCode(product),
    names,
    hex,
    type,
    colorFamily,
    category,
    finish,
    solvent,
    barcodes: [...new Set(barcodes)],
    mixable: isMixable(product, { hex, solvent, type, category }),
    isCore,
  };
}
