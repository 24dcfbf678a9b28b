import { formatCode } from './formatCode';
import { isCoreProduct, isEligibleProduct, SIZE_SUFFIX } from './sourceProduct';

const { compare: compareNumerically } = new Intl.Collator('en', {
  numeric: true,
});

function groupByKey(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
  }
  return [...itemsByKey.values()];
}

function getBaseName(product) {
  return product.name_en.replace(SIZE_SUFFIX, '').toLowerCase();
}

/**
 * Groups the bottle sizes and labels of each color in one range. They share a
 * code, or else a name that differs only by its size.
 */
function groupByColor(rangeProducts) {
  const sizedNames = new Set(
    rangeProducts
      .filter(product => SIZE_SUFFIX.test(product.name_en))
      .map(getBaseName),
  );
  return groupByKey(rangeProducts, product => {
    const baseName = getBaseName(product);
    return sizedNames.has(baseName)
      ? baseName
      : formatCode(product) || baseName;
  });
}

function compareByPriority(productA, productB) {
  return (
    isCoreProduct(productB) - isCoreProduct(productA) ||
    isEligibleProduct(productB) - isEligibleProduct(productA) ||
    Number(productA.volume_ml) - Number(productB.volume_ml)
  );
}

function compareByCode({ product: productA }, { product: productB }) {
  return (
    compareNumerically(formatCode(productA), formatCode(productB)) ||
    compareNumerically(productA.name_en, productB.name_en)
  );
}

/** Merges the products of one color. Every core product keeps its own entry. */
function createEntries(colorProducts) {
  const [product, ...others] = colorProducts.toSorted(compareByPriority);
  if (!isEligibleProduct(product)) {
    return [];
  }
  const variants = others.filter(other => !isCoreProduct(other));
  return [
    { product, sourceIds: [product, ...variants].map(({ id }) => id) },
    ...others
      .filter(isCoreProduct)
      .map(other => ({ product: other, sourceIds: [other.id] })),
  ];
}

function listRangeProducts(products, rangeRow) {
  return products
    .filter(
      ({ sourceFile, range }) =>
        sourceFile === rangeRow.sourceFile && range === rangeRow.sourceRange,
    )
    .map(product => ({ ...product, rangeRow }));
}

/**
 * Selects the source products of the listed ranges and merges bottle sizes.
 * @returns {{product: object, sourceIds: string[]}[]} Sorted by the order of
 *   `ranges`, then by code. `product.rangeRow` is its row of `ranges`, and
 *   `sourceIds` lists its id, then those of its other sizes and labels.
 */
export function selectEntries(products, ranges) {
  return groupByKey(
    ranges.flatMap(rangeRow => listRangeProducts(products, rangeRow)),
    ({ rangeRow }) => `${rangeRow.maker}/${rangeRow.range}`,
  ).flatMap(rangeProducts =>
    groupByColor(rangeProducts).flatMap(createEntries).sort(compareByCode),
  );
}
