const COLORLESS_ROLES = ['varnish', 'medium', 'cleaner'];
const DIORAMA_ROLES = ['texture', 'basing', 'build'];
const ARTIST_MEDIUM_NAME =
  /gesso|removable|(pouring|textile|transfer|cell|gel|fluid) medium/i;

/** Matches a bottle size at the end of a product name. */
export const SIZE_SUFFIX = / \(?\d+ ?ml\)?$/i;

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
    product.container !== 'marker'
  );
}

/** Tells whether a source product is one of the 2,233 core products. */
export function isCoreProduct(product) {
  return (
    product.rangeRow.isCore === 'true' &&
    isOnSale(product) &&
    (isColorless(product) || getSourceHex(product) !== null)
  );
}

/** Tells whether a source product may have an entry in the catalog. */
export function isEligibleProduct(product) {
  return (
    isCoreProduct(product) ||
    (isOnSale(product) &&
      !DIORAMA_ROLES.includes(product.role) &&
      !ARTIST_MEDIUM_NAME.test(product.name_en))
  );
}
