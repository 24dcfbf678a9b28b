import { toggleValue } from '../collections/toggleValue';

/** An empty list allows every value. `ranges` holds the keys that getRangeKey returns. */
export const EMPTY_FILTERS = {
  makers: [],
  ranges: [],
  types: [],
  colorFamilies: [],
  categories: [],
  solvents: [],
  isOwnedOnly: false,
};

/** Identifies a range. Its name alone does not, because makers share range names. */
export function getRangeKey({ maker, range }) {
  return `${maker}/${range}`;
}

export function parseRangeKey(rangeKey) {
  const [maker, ...rangeParts] = rangeKey.split('/');
  return { maker, range: rangeParts.join('/') };
}

/** @param {Set<string>} [ownedPaintIds] Required when filters.isOwnedOnly is true. */
export function matchesFilters(paint, filters, ownedPaintIds) {
  const { makers, ranges, types, colorFamilies, categories, solvents } =
    filters;
  return (
    (!filters.isOwnedOnly || ownedPaintIds.has(paint.id)) &&
    (makers.length === 0 || makers.includes(paint.maker)) &&
    (types.length === 0 || types.includes(paint.type)) &&
    (colorFamilies.length === 0 || colorFamilies.includes(paint.colorFamily)) &&
    (categories.length === 0 || categories.includes(paint.category)) &&
    (solvents.length === 0 || solvents.includes(paint.solvent)) &&
    (ranges.length === 0 || ranges.includes(getRangeKey(paint)))
  );
}

/** Counts the selected values across all filters. */
export function countActiveFilters({ isOwnedOnly, ...valuesByFilter }) {
  return Object.values(valuesByFilter).flat().length + (isOwnedOnly ? 1 : 0);
}

/** Sets one list of filters. A range is dropped when the chosen makers exclude its own. */
export function setFilterValues(filters, filterName, values) {
  const nextFilters = { ...filters, [filterName]: values };
  if (filterName === 'makers') {
    nextFilters.ranges = filters.ranges.filter(rangeKey =>
      values.includes(parseRangeKey(rangeKey).maker),
    );
  }
  return nextFilters;
}

export function toggleFilterValue(filters, filterName, value) {
  return setFilterValues(
    filters,
    filterName,
    toggleValue(filters[filterName], value),
  );
}
