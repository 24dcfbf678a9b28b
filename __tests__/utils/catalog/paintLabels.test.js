import {
  comparePaintCodes,
  getBrandLabel,
  getPaintName,
} from '../../../src/utils/catalog/paintLabels';

describe('getPaintName', () => {
  const paint = { names: { en: 'Black', ja: 'ブラック' } };

  test('returns the name in the language', () => {
    expect(getPaintName(paint, 'ja')).toBe('ブラック');
  });

  test('falls back to English', () => {
    expect(getPaintName(paint, 'ko')).toBe('Black');
  });
});

test.each([
  ['GSI Creos', 'Mr. Color', 'Mr. Color'],
  ['GSI Creos', 'Thinners and Cleaners', 'GSI Creos'],
  ['Tamiya', 'Lacquer', 'Tamiya'],
  ['Vallejo', 'Model Air', 'Vallejo Model Air'],
  ['AK Interactive', 'Real Colors', 'AK Real Colors'],
  ['Humbrol', 'Enamel', 'Humbrol'],
  ['Finisher’s', '', 'Finisher’s'],
])('labels %s %s as %s', (maker, range, expected) => {
  expect(getBrandLabel({ maker, range })).toBe(expected);
});

test.each([
  [['C2', 'C10', 'C100']],
  [['X-2', 'X-20', 'X-20A', 'X-21', 'XF-1']],
  [['70.950', '71.001', '71.042']],
  [['07', '9', '010']],
])('sorts the codes %j numerically', expected => {
  expect([...expected].reverse().sort(comparePaintCodes)).toEqual(expected);
});
