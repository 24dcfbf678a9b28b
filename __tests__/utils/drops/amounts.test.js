import fc from 'fast-check';
import {
  formatAmount,
  formatMl,
  parseAmount,
} from '../../../src/utils/drops/amounts';

const ML = { unit: 'ml', dropMl: 0.05 };
const DROPS = { unit: 'drops', dropMl: 0.05 };

test('formats ml with two decimals', () => {
  expect(formatMl(10, 0.05)).toBe('0.50');
});

test.each([
  ['1', 20],
  [' １，５ ', 30],
  ['0.175', 4],
  ['49.95', 999],
])('converts %j ml to %i drops', (text, dropCount) => {
  expect(parseAmount(text, ML)).toEqual({ dropCount, isInvalid: false });
});

test.each([
  ['1', DROPS],
  ['1000', DROPS],
  ['2.5', DROPS],
  ['0.05', ML],
  ['50', ML],
  ['abc', ML],
])('refuses %j in %j', (text, options) => {
  expect(parseAmount(text, options)).toEqual({
    dropCount: null,
    isInvalid: true,
  });
});

test.each([
  ['0.02', 0.011, 2],
  ['32.97', 0.033, 999],
])(
  'accepts %s ml, the displayed limit for drops of %f ml',
  (text, dropMl, dropCount) => {
    expect(parseAmount(text, { unit: 'ml', dropMl }).dropCount).toBe(dropCount);
  },
);

test('treats an empty amount as neither a count nor an error', () => {
  expect(parseAmount('', ML)).toEqual({ dropCount: null, isInvalid: false });
});

test('parses every formatted ml amount back to its drop count', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 999 }),
      fc.integer({ min: 10, max: 200 }),
      (dropCount, dropThousandths) => {
        const options = { unit: 'ml', dropMl: dropThousandths / 1000 };
        const text = formatAmount(dropCount, options);

        expect(parseAmount(text, options).dropCount).toBe(dropCount);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});
