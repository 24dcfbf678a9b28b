import { listFilterOptions } from '../../../src/utils/catalog/listFilterOptions';
import {
  countActiveFilters,
  EMPTY_FILTERS,
  matchesFilters,
  toggleFilterValue,
} from '../../../src/utils/catalog/paintFilters';

const paint = {
  id: 'tamiya/xf-1',
  maker: 'Tamiya',
  range: 'Enamel',
  type: 'enamel',
  colorFamily: 'black',
  category: 'bottleColor',
  solvent: 'enamel',
  isCore: true,
};

test.each([
  [{}, true],
  [{ makers: ['Vallejo', 'Tamiya'] }, true],
  [{ makers: ['Vallejo'] }, false],
  [{ ranges: ['Tamiya/Enamel'] }, true],
  [{ ranges: ['Humbrol/Enamel'] }, false],
  [{ makers: ['Tamiya'], types: ['lacquer'] }, false],
  [{ colorFamilies: ['red'] }, false],
  [{ categories: ['spray'] }, false],
  [{ solvents: ['lacquer'] }, false],
  [{ isOwnedOnly: true }, false],
])('matchesFilters with %j is %s', (filters, expected) => {
  expect(
    matchesFilters(paint, { ...EMPTY_FILTERS, ...filters }, new Set()),
  ).toBe(expected);
});

test('counts each selected value as an active filter', () => {
  expect(
    countActiveFilters({
      ...EMPTY_FILTERS,
      makers: ['Tamiya', 'Revell'],
      isOwnedOnly: true,
    }),
  ).toBe(3);
});

test('deselecting a maker drops its ranges', () => {
  const filters = {
    ...EMPTY_FILTERS,
    makers: ['Tamiya', 'Humbrol'],
    ranges: ['Tamiya/Enamel', 'Humbrol/Enamel'],
  };

  expect(toggleFilterValue(filters, 'makers', 'Tamiya')).toMatchObject({
    makers: ['Humbrol'],
    ranges: ['Humbrol/Enamel'],
  });
});

test('offers only the values that the paints have', () => {
  const userPaint = { ...paint, maker: 'Alclad', range: '', solvent: null };

  expect(listFilterOptions([userPaint, paint])).toEqual({
    makers: ['Tamiya', 'Alclad'],
    ranges: ['Tamiya/Enamel'],
    types: ['enamel'],
    colorFamilies: ['black'],
    solvents: ['enamel'],
    categories: ['bottleColor'],
  });
});
