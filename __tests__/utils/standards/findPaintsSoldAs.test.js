import { findPaintsSoldAs } from '../../../src/utils/standards/findPaintsSoldAs';

const RLM_76 = { system: 'RLM', number: '76', hex: '#A4BAB2' };
const BS_637 = { system: 'BS', number: '637', hex: '#8E9799' };

function findNames(paints, standard) {
  return findPaintsSoldAs(
    paints.map(([en, hex]) => ({ names: { en }, hex })),
    standard,
  ).map(({ paint }) => paint.names.en);
}

test('lists the closest paint first', () => {
  const paints = [
    ['RLM 76 Light Blue', '#BFD5D4'],
    ['Lichtblau RLM 76', '#A4BAB2'],
  ];

  expect(findNames(paints, RLM_76)).toEqual([
    'Lichtblau RLM 76',
    'RLM 76 Light Blue',
  ]);
});

test('ignores the same digits in another number', () => {
  expect(
    findNames(
      [
        ['FS 36176', '#A4BAB2'],
        ['RLM 760', '#A4BAB2'],
      ],
      RLM_76,
    ),
  ).toEqual([]);
});

test('reads a BS number after the 381C edition', () => {
  expect(
    findNames([['Medium Sea Grey BS 381C 637', '#8E9799']], BS_637),
  ).toHaveLength(1);
});
