import { diffRows } from '../../../src/utils/collections/diffRows';

const createRows = keys => Array.from(keys, key => ({ key }));

test('a removed row keeps its index as a gap', () => {
  expect(diffRows(createRows('abcd'), createRows('ac')).rows).toEqual([
    { key: 'a' },
    { key: 'b', type: 'removed' },
    { key: 'c' },
    { key: 'd', type: 'removed' },
  ]);
});

test('reports the keys of added rows', () => {
  expect(diffRows(createRows('ac'), createRows('abc')).addedKeys).toEqual(
    new Set('b'),
  );
});

test('a reordered list is no change', () => {
  expect(diffRows(createRows('abc'), createRows('cba'))).toBeNull();
});

test('a large change is not animated', () => {
  expect(
    diffRows(createRows('a'), createRows('abcdefghijklmnopqrstuvwxyz')),
  ).toBeNull();
});
