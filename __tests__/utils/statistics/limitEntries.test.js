import { limitEntries } from '../../../src/utils/statistics/limitEntries';

const ENTRIES = [
  { label: 'Tamiya', count: 5 },
  { label: 'Vallejo', count: 3 },
  { label: 'Revell', count: 1 },
];

test('keeps entries that are within the limit', () => {
  expect(limitEntries(ENTRIES, 3, 'Other')).toEqual(ENTRIES);
});

test('sums the excess into the last entry', () => {
  expect(limitEntries(ENTRIES, 2, 'Other')).toEqual([
    ENTRIES[0],
    { label: 'Other', count: 4 },
  ]);
});
