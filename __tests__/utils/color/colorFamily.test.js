import fc from 'fast-check';
import { COLOR_FAMILIES } from '../../../src/utils/catalog/paintAttributes';
import { getColorFamily } from '../../../src/utils/color/colorFamily';
import { formatHex } from '../../../src/utils/color/hex';

const byte = fc.integer({ min: 0, max: 255 });

test.each([
  ['pure red', '#FF0000', 'red'],
  ['wine red', '#B01E31', 'red'],
  ['pink', '#EB6D94', 'red'],
  ['orange', '#EE7800', 'orange'],
  ['pure yellow', '#FFFF00', 'yellow'],
  ['dark yellow', '#BF9D5A', 'yellow'],
  ['pure green', '#00FF00', 'green'],
  ['olive drab', '#4D5641', 'green'],
  ['brownish olive drab', '#6A5D28', 'green'],
  ['pure blue', '#0000FF', 'blue'],
  ['cobalt blue', '#1D2088', 'blue'],
  ['sky blue', '#008CD6', 'blue'],
  ['purple', '#3C2280', 'purple'],
  ['wood brown', '#6A4A31', 'brown'],
  ['sandy brown', '#9F8237', 'brown'],
  ['field grey', '#4D5D53', 'grey'],
  ['neutral grey', '#75858C', 'grey'],
  ['flat black', '#323232', 'black'],
  ['off white', '#F9F8F4', 'white'],
])('classifies %s (%s) as %s', (_, hex, expected) => {
  expect(getColorFamily(hex)).toBe(expected);
});

test('classifies equal channels as black, grey or white', () => {
  const families = Array.from({ length: 256 }, (_, value) =>
    getColorFamily(formatHex({ r: value, g: value, b: value })),
  );
  expect([...new Set(families)]).toEqual(['black', 'grey', 'white']);
});

test('returns a family other than metal and clear for every color', () => {
  const expectedFamilies = COLOR_FAMILIES.filter(
    family => family !== 'metal' && family !== 'clear',
  );
  fc.assert(
    fc.property(fc.record({ r: byte, g: byte, b: byte }), rgb =>
      expectedFamilies.includes(getColorFamily(formatHex(rgb))),
    ),
    { seed: 1 },
  );
});
