import { sortByProductLine } from '../../../src/utils/shopping/sortByProductLine';

const PAINTS_BY_ID = {
  mrColor: { maker: 'GSI Creos', range: 'Mr. Color', code: 'C39' },
  acrylic2: { maker: 'Tamiya', range: 'Acrylic', code: 'XF-2' },
  acrylic10: { maker: 'Tamiya', range: 'Acrylic', code: 'XF-10' },
  enamel1: { maker: 'Tamiya', range: 'Enamel', code: 'XF-1' },
};
const getPaint = id => PAINTS_BY_ID[id];

test('sorts by maker, then range, then numeric code', () => {
  expect(
    sortByProductLine(
      ['enamel1', 'acrylic10', 'acrylic2', 'mrColor'],
      getPaint,
    ),
  ).toEqual(['mrColor', 'acrylic2', 'acrylic10', 'enamel1']);
});

test('keeps unknown paints, at the end', () => {
  expect(sortByProductLine(['unknown', 'enamel1'], getPaint)).toEqual([
    'enamel1',
    'unknown',
  ]);
});
