import { lrgb } from 'culori';
import {
  convertLinearToSrgb,
  convertSrgbToLinear,
} from '../../../src/utils/color/srgb';

const BYTES = Array.from({ length: 256 }, (_, byte) => byte);

test('decodes every byte as culori does', () => {
  for (const byte of BYTES) {
    const expected = lrgb({ mode: 'rgb', r: byte / 255, g: 0, b: 0 }).r;
    expect(convertSrgbToLinear(byte)).toBeCloseTo(expected, 12);
  }
});

test('encodes every decoded byte unchanged', () => {
  expect(BYTES.map(convertSrgbToLinear).map(convertLinearToSrgb)).toEqual(
    BYTES,
  );
});

test('clamps linear values outside 0 to 1', () => {
  expect([-0.2, 1.7].map(convertLinearToSrgb)).toEqual([0, 255]);
});
