import { Converter } from 'opencc-js';
import { getColorFamily } from '../../src/utils/color/colorFamily';
import { classifyProduct } from './classifyProduct';
import { formatCode } from './formatCode';
import { formatEnglishName } from './formatEnglishName';
import { getSourceHex, isColorless, selectProducts } from './selectProducts';

function indexByPaintId(rows) {
  return new Map(
    rows
      .toReversed()
      .flatMap(row => row.paint_ids.split(';').map(id => [id, row])),
  );
}

export function buildCatalog(sources, tables) {
  const convertToTraditional = Converter({ from: 'cn', to: 'tw' });
  const japaneseRows = indexByPaintId([
    ...sources.gaianotesNames,
    ...sources.colorackProducts,
  ]);
  const chineseRows = indexByPaintId(sources.chineseNames);
  const barcodeRows = sources.barcodes.filter(
    row =>
      row.evidence === 'stated' &&
      !(row.barcode.length === 13 && row.barcode.startsWith('2')),
  );
  const usedBarcodes = new Set();
  return selectProducts(sources.products, tables.ranges)
    .filter(({ product }) => isColorless(product) || getSourceHex(product))
    .map(({ product, sourceIds, isCore }) => {
      const japaneseRow = japaneseRows.get(product.id);
      const chineseName = chineseRows.get(product.id)?.name_zh_hans;
      const { type, category, finish, solvent } = classifyProduct(
        product,
        japaneseRow?.finish_ja,
      );
      const hex = isColorless(product) ? null : getSourceHex(product);
      const barcodes = [
        ...new Set(
          barcodeRows
            .filter(
              row =>
                sourceIds.includes(row.id) && !usedBarcodes.has(row.barcode),
            )
            .map(row => row.barcode),
        ),
      ];
      barcodes.forEach(barcode => usedBarcodes.add(barcode));
      let colorFamily =
        hex === null || type === 'clear' ? 'clear' : getColorFamily(hex);
      if (type === 'metallic') {
        colorFamily = 'metal';
      }
      return {
        id: product.id,
        maker: product.rangeRow.maker,
        range: product.rangeRow.range,
        code: formatCode(product),
        names: {
          en: formatEnglishName(product.name_en),
          ja: japaneseRow?.name_ja,
          'zh-Hans': chineseName,
          'zh-Hant': chineseName && convertToTraditional(chineseName),
        },
        hex,
        type,
        colorFamily,
        category,
        finish,
        solvent,
        barcodes,
        mixable:
          hex !== null &&
          solvent !== null &&
          type !== 'clear' &&
          ['bottleColor', 'primer'].includes(category) &&
          product.container !== 'spray',
        isCore,
      };
    });
}
