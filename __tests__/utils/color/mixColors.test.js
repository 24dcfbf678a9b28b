import { formatHex, lrgb } from 'culori';
import fc from 'fast-check';
import { mixColors } from '../../../src/utils/color/mixColors';
import { hexArbitrary } from '../../support/colorArbitraries';

const componentsArbitrary = fc
  .array(fc.tuple(hexArbitrary, fc.integer({ min: 1, max: 99 })), {
    minLength: 2,
    maxLength: 4,
  })
  .map(entries => {
    const totalParts = entries.reduce((sum, [, parts]) => sum + parts, 0);
    return entries.map(([hex, parts]) => ({
      hex,
      percent: (100 * parts) / totalParts,
    }));
  });

/** The specification's formula as it is written, with culori's conversions. */
function mixByProduct(components) {
  const mixChannel = channel =>
    components.reduce(
      (product, { hex, percent }) =>
        product * Math.max(lrgb(hex)[channel], 0.001) ** (percent / 100),
      1,
    );
  const [r, g, b] = ['r', 'g', 'b'].map(mixChannel);
  return formatHex({ mode: 'lrgb', r, g, b }).toUpperCase();
}

test('equals the weighted product of the linear channels', () => {
  fc.assert(
    fc.property(componentsArbitrary, components => {
      expect(mixColors(components)).toBe(mixByProduct(components));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('mixes white and black to a grey, because black is clamped to 0.001', () => {
  const components = [
    { hex: '#FFFFFF', percent: 50 },
    { hex: '#000000', percent: 50 },
  ];

  expect(mixColors(components)).toBe('#323232');
});

test('leaves a color unchanged when it is mixed with itself', () => {
  const components = [
    { hex: '#1A2B3C', percent: 37 },
    { hex: '#1a2b3c', percent: 63 },
  ];

  expect(mixColors(components)).toBe('#1A2B3C');
});
