import { wcagContrast } from 'culori';
import fc from 'fast-check';
import { getReadableTextColor } from '../../../src/utils/color/getReadableTextColor';
import { formatHex } from '../../../src/utils/color/hex';

const channel = fc.integer({ min: 0, max: 255 });

test('text meets WCAG AA contrast on any color', () => {
  fc.assert(
    fc.property(
      fc.record({ r: channel, g: channel, b: channel }).map(formatHex),
      hex => {
        expect(
          wcagContrast(hex, getReadableTextColor(hex)),
        ).toBeGreaterThanOrEqual(4.5);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
