import {
  isIncompleteColorInput,
  parseColorInput,
} from '../../../src/utils/color/parseColorInput';

test.each([
  '#1A2B3C',
  '1a2b3c',
  ' # 1A2B3C ',
  '＃１Ａ２Ｂ３Ｃ',
  '26,43,60',
  '26, 43, 60',
  '26 43 60',
  'rgb(26, 43, 60)',
  'RGB 26/43/60',
  '２６、４３、６０',
])('reads %j as #1A2B3C', text => {
  expect(parseColorInput(text)).toEqual({ hex: '#1A2B3C', error: null });
});

test.each(['12GG00', '#FFF', '1A2B3C4', '#1A 2B'])(
  'reports %j as an invalid HEX',
  text => {
    expect(parseColorInput(text)).toEqual({ hex: null, error: 'invalidHex' });
  },
);

test.each(['256, 0, 0', '-1, 0, 0', '1.5, 2, 3', '10, 20', '1, 2, 3, 4'])(
  'reports %j as an invalid RGB',
  text => {
    expect(parseColorInput(text)).toEqual({ hex: null, error: 'invalidRgb' });
  },
);

test('blank text has no color and no error', () => {
  expect(parseColorInput(' ')).toEqual({ hex: null, error: null });
});

test.each([
  ['#1A2', true],
  ['26, 43,', true],
  ['12G', false],
  ['300, 4', false],
])('%j can still become a color: %s', (text, expected) => {
  expect(isIncompleteColorInput(text)).toBe(expected);
});
