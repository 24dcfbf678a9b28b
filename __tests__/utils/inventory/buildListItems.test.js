import { buildListItems } from '../../../src/utils/inventory/buildListItems';

const SECTIONS = [
  { groupKey: 'red', paints: [{ id: 'C3' }] },
  { groupKey: 'blue', paints: [{ id: 'C5' }, { id: 'C34' }] },
];

function buildItems(options) {
  return buildListItems({
    sections: SECTIONS,
    unknownIds: [],
    sortKey: 'colorFamily',
    layout: 'list',
    columnCount: 2,
    ...options,
  });
}

test('a list has a header and one card for each section', () => {
  expect(buildItems()).toMatchObject([
    { type: 'header', groupKey: 'red' },
    { catalogId: 'C3', isFirst: true, isLast: true },
    { type: 'header', groupKey: 'blue' },
    { catalogId: 'C5', isFirst: true, isLast: false },
    { catalogId: 'C34', isFirst: false, isLast: true },
  ]);
});

test('a grid sorted by color fills its rows across families', () => {
  expect(buildItems({ layout: 'grid' })).toMatchObject([
    { catalogIds: ['C3', 'C5'] },
    { catalogIds: ['C34'] },
  ]);
});

test('unknown ids form the last section', () => {
  expect(buildItems({ unknownIds: ['later/paint'] }).slice(-2)).toMatchObject([
    { type: 'header', groupKind: 'unknown' },
    { catalogId: 'later/paint' },
  ]);
});
