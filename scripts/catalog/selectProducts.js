import { formatCode } from './formatCode';

const EXCLUDED_ROLES = ['texture', 'basing', 'build'];
const COLORLESS_ROLES = ['varnish', 'medium', 'cleaner'];

/** Tells whether a source product has no color of its own. */
export function isColorless(product) {
  return (
    product.colourless === 'true' ||
    (COLORLESS_ROLES.includes(product.role) && !product.hex)
  );
}

/** Returns the source's HEX, or null if it is missing or only an estimate. */
export function getSourceHex(product) {
  return product.hex && product.hex_basis !== 'estimate' ? product.hex : null;
}

function isOnSale(product) {
  return (
    product.status === 'current' &&
    product.sold_separately !== 'false' &&
    product.stated_by !== 'unconfirmed' &&
    product.code !== '' &&
    product.container !== 'marker' &&
    !EXCLUDED_ROLES.includes(product.role)
  );
}

function isCoreProduct(product) {
  return (
    product.rangeRow.isCore === 'true' &&
    isOnSale(product) &&
    (isColorless(product) || getSourceHex(product) !== null)
  );
}

function getColorKey(product) {
  const { maker, range } = product.rangeRow;
  const identifier = formatCode(product) || product.name_en.toLowerCase();
  return JSON.stringify([maker, range, identifier]);
}

function compareByPriority(productA, productB) {
  return (
    isCoreProduct(productB) - isCoreProduct(productA) ||
    isOnSale(productB) - isOnSale(productA) ||
    Number(productA.volume_ml) - Number(productB.volume_ml)
  );
}

/** Splits the rows of one color into entries. Each core row keeps an entry. */
function createEntries(sameColorProducts) {
  const [product, ...others] = sameColorProducts.toSorted(compareByPriority);
  if (!isOnSale(product)) {
    return [];
  }
  const variants = others.filter(other => !isCoreProduct(other));
  return [
    { product, variants },
    ...others
      .filter(isCoreProduct)
      .map(other => ({ product: other, variants: [] })),
  ];
}

/**
 * Selects the source products of the catalog and merges their bottle sizes.
 * @returns {{product: object, sourceIds: string[], isCore: boolean}[]} In the
 *   order of `ranges`. `product.rangeRow` is its row of the range table, and
 *   `sourceIds` lists its own id, then those of its other sizes and labels.
 */
export function selectProducts(products, ranges) {
  const productsByColorKey = new Map();
  for (const rangeRow of ranges) {
    const rangeProducts = products.filter(
      ({ sourceFile, range }) =>
        sourceFile === rangeRow.sourceFile && range === rangeRow.sourceRange,
    );
    for (const sourceProduct of rangeProducts) {
      const product = { ...sourceProduct, rangeRow };
      const key = getColorKey(product);
      productsByColorKey.set(key, [
        ...(productsByColorKey.get(key) ?? []),
        product,
      ]);
    }
  }
  return [...productsByColorKey.values()]
    .flatMap(createEntries)
    .map(({ product, variants }) => ({
      product,
      sourceIds: [product, ...variants].map(({ id }) => id),
      isCore: isCoreProduct(product),
    }));
}
