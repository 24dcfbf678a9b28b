import { compareMakers } from '../catalog/makers';
import { CATEGORIES } from '../catalog/paintAttributes';
import { getCodeSortKey } from '../catalog/paintLabels';
import { appendToGroup } from '../collections/appendToGroup';
import { FAMILIES_BY_HUE, getColorRank } from './getColorRank';

const compareByIndexIn = values => (valueA, valueB) =>
  values.indexOf(valueA) - values.indexOf(valueB);

/** Sorts only the distinct keys, which on Hermes is much faster than comparing paints. It is stable. */
function groupPaints(paints, getKey, compareKeys) {
  const paintsByKey = new Map();
  paints.forEach(paint => appendToGroup(paintsByKey, getKey(paint), paint));
  return Array.from(paintsByKey.keys())
    .sort(compareKeys)
    .map(groupKey => ({ groupKey, paints: paintsByKey.get(groupKey) }));
}

// On Hermes, concat is much faster than flat.
const joinGroups = groups => [].concat(...groups);

/** A stable bucket sort by getRank(paint), a non-negative integer. Returns the buckets in ascending order. */
function groupByRank(paints, getRank) {
  const paintsByRank = [];
  paints.forEach(paint => (paintsByRank[getRank(paint)] ??= []).push(paint));
  return Object.values(paintsByRank);
}

function sortByCode(paints) {
  const codedPaints = paints.filter(paint => paint.code !== '');
  const groups = groupPaints(codedPaints, paint => getCodeSortKey(paint.code));
  return joinGroups(groups.map(group => group.paints)).concat(
    paints.filter(paint => paint.code === ''),
  );
}

function sortByQuantity(paints, ownedPaints) {
  const quantitiesById = new Map();
  ownedPaints.forEach(record =>
    quantitiesById.set(record.catalogId, record.quantity),
  );
  return joinGroups(
    groupByRank(paints, paint => quantitiesById.get(paint.id)).reverse(),
  );
}

const SORT_FUNCTIONS = {
  maker: paints => groupPaints(paints, paint => paint.maker, compareMakers),
  category: paints =>
    groupPaints(paints, paint => paint.category, compareByIndexIn(CATEGORIES)),
  colorFamily: paints =>
    groupPaints(
      joinGroups(groupByRank(paints, getColorRank)),
      paint => paint.colorFamily,
      compareByIndexIn(FAMILIES_BY_HUE),
    ),
  code: paints => [{ groupKey: null, paints: sortByCode(paints) }],
  quantity: (paints, ownedPaints) => [
    { groupKey: null, paints: sortByQuantity(paints, ownedPaints) },
  ],
};

/**
 * @param paints Paints in the catalog's listing order, which breaks ties.
 * @param ownedPaints The records that supply the quantities.
 * @returns {{groupKey: string | null, paints: object[]}[]}
 *   groupKey is the shared maker, category or color family, or null for a sort without groups.
 */
export function sortIntoSections(paints, sortKey, ownedPaints) {
  return SORT_FUNCTIONS[sortKey](paints, ownedPaints);
}
