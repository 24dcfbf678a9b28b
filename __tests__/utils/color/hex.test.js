import fc from 'fast-check';
import { formatHex, parseHex } from '../../../src/utils/color/hex';
import { hexArbitrary } from '../../support/colorArbitraries';

test.each(['#1A2B3C', '#1a2b3c'])('parses the channels of %s', hex => {
  expect(parseHex(hex)).toEqual({ r: 26, g: 43, b: 60 });
});

test('formats with leading zeros, in upper case', () => {
  expect(formatHex({ r: 0, g: 10, b: 255 })).toBe('#000AFF');
});

test('formats a parsed color unchanged', () => {
  fc.assert(
    fc.property(hexArbitrary, hex => formatHex(parseHex(hex)) === hex),
    { seed: 1 },
  );
});
