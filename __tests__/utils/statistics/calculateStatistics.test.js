import fc from 'fast-check';
import catalogPaints from '../../../assets/catalog.json';
import { calculateSum } from '../../../src/utils/collections/calculateSum';
import { calculateStatistics } from '../../../src/utils/statistics/calculateStatistics';

const RED = { maker: 'Tamiya', category: 'bottleColor', colorFamily: 'red' };
const PRIMER = { maker: 'Vallejo', category: 'primer', colorFamily: 'grey' };

/** Each entry is `[paint, quantity]`. */
function calculateFromEntries(entries) {
  return calculateStatistics(
    entries.map(([, quantity = 1], index) => ({ catalogId: index, quantity })),
    index => entries[index][0],
  );
}

test('totals paints, bottles and makers', () => {
  expect(
    calculateFromEntries([
      [RED, 3],
      [RED, 1],
      [PRIMER, 2],
    ]),
  ).toMatchObject({ paintCount: 3, bottleCount: 6, makerCount: 2 });
});

test('counts distinct paints in each breakdown, largest first', () => {
  expect(calculateFromEntries([[PRIMER, 9], [RED], [RED]]).breakdowns).toEqual({
    maker: [
      { key: 'Tamiya', count: 2 },
      { key: 'Vallejo', count: 1 },
    ],
    category: [
      { key: 'bottleColor', count: 2 },
      { key: 'primer', count: 1 },
    ],
    colorFamily: [
      { key: 'red', count: 2 },
      { key: 'grey', count: 1 },
    ],
  });
});

test('omits paints at quantity 0', () => {
  expect(calculateFromEntries([[RED, 0]])).toEqual({
    paintCount: 0,
    bottleCount: 0,
    makerCount: 0,
    breakdowns: { maker: [], category: [], colorFamily: [] },
  });
});

test('lists unknown paints and empty makers last, outside the maker total', () => {
  const { breakdowns, makerCount } = calculateFromEntries([
    [undefined],
    [{ ...RED, maker: '' }],
    [RED],
  ]);

  expect(breakdowns.maker).toEqual([
    { key: 'Tamiya', count: 1 },
    { key: null, count: 2 },
  ]);
  expect(makerCount).toBe(1);
});

test.each(['tamiya', 'ＴＡＭＩＹＡ'])(
  'counts the typed maker %s as Tamiya',
  maker => {
    expect(
      calculateFromEntries([[{ ...RED, maker }], [RED]]).breakdowns.maker,
    ).toEqual([{ key: 'Tamiya', count: 2 }]);
  },
);

test('accepts a maker named __proto__', () => {
  expect(
    calculateFromEntries([[{ ...RED, maker: '__proto__' }]]).breakdowns.maker,
  ).toEqual([{ key: '__proto__', count: 1 }]);
});

test('every breakdown sums to the paint total', () => {
  // The last index is past the catalog, and stands for an unknown paint.
  const entryArbitrary = fc.tuple(
    fc.nat(catalogPaints.length).map(index => catalogPaints[index]),
    fc.nat(3),
  );

  fc.assert(
    fc.property(fc.array(entryArbitrary, { maxLength: 60 }), entries => {
      const { breakdowns, paintCount } = calculateFromEntries(entries);
      const sums = Object.values(breakdowns).map(counts =>
        calculateSum(counts.map(({ count }) => count)),
      );

      expect(sums).toEqual([paintCount, paintCount, paintCount]);
    }),
    { seed: 3 },
  );
});
