import { listRanges } from './listRanges';
import {
  CATEGORIES,
  COLOR_FAMILIES,
  PAINT_TYPES,
  SOLVENTS,
} from './paintAttributes';

/** Lists, for each list in EMPTY_FILTERS, the values that at least one of paints has. */
export function listFilterOptions(paints) {
  const ranges = listRanges(paints);
  const keepUsedValues = (values, fieldName) => {
    // On Hermes, a few array scans are much faster than building a Set of every paint's value.
    const usedValues = paints.map(paint => paint[fieldName]);
    return values.filter(value => usedValues.includes(value));
  };
  return {
    makers: Array.from(new Set(ranges.map(({ maker }) => maker))),
    ranges: ranges.filter(({ range }) => range !== '').map(({ key }) => key),
    types: keepUsedValues(PAINT_TYPES, 'type'),
    colorFamilies: keepUsedValues(COLOR_FAMILIES, 'colorFamily'),
    solvents: keepUsedValues(SOLVENTS, 'solvent'),
    categories: keepUsedValues(CATEGORIES, 'category'),
  };
}
