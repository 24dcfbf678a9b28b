import fc from 'fast-check';
import paints from '../../../assets/catalog.json';
import {
  addChromaAndHue,
  calculateSquaredChromaticBound,
  calculateSquaredLightnessBound,
} from '../../../src/utils/catalog/closest/deltaELowerBound';
import { createCatalog } from '../../../src/utils/catalog/createCatalog';
import { getPaintAppearance } from '../../../src/utils/catalog/getPaintAppearance';
import { calculateDeltaE } from '../../../src/utils/color/deltaE';
import { formatHex } from '../../../src/utils/color/hex';
import { convertHexToLab } from '../../../src/utils/color/lab';

const catalog = createCatalog(paints);
const coloredPaints = paints.filter(paint => paint.hex !== null);
const labs = coloredPaints.map(paint => convertHexToLab(paint.hex));

const channelArbitrary = fc.integer({ min: 0, max: 255 });
const hexArbitrary = fc.oneof(
  fc
    .record({ r: channelArbitrary, g: channelArbitrary, b: channelArbitrary })
    .map(formatHex),
  fc.nat(coloredPaints.length - 1).map(index => coloredPaints[index].hex),
);

function scanAllPaints(hex, resultCount, filter) {
  const target = convertHexToLab(hex);
  return coloredPaints
    .map((paint, index) => ({
      paint,
      deltaE: calculateDeltaE(target, labs[index]),
    }))
    .filter(({ paint }) => filter(paint))
    .sort(
      (matchA, matchB) =>
        matchA.deltaE - matchB.deltaE ||
        matchB.paint.isCore - matchA.paint.isCore ||
        (matchA.paint.id < matchB.paint.id ? -1 : 1),
    )
    .slice(0, resultCount);
}

const isSolid = paint => getPaintAppearance(paint) === 'solid';

test('the lower bound never exceeds CIEDE2000', () => {
  fc.assert(
    fc.property(hexArbitrary, hexArbitrary, (hexA, hexB) => {
      const colorA = addChromaAndHue(convertHexToLab(hexA));
      const colorB = addChromaAndHue(convertHexToLab(hexB));
      const bound =
        calculateSquaredLightnessBound(colorA.l, colorB.l) +
        calculateSquaredChromaticBound(colorA, colorB);
      return bound <= calculateDeltaE(colorA, colorB) ** 2 + 1e-9;
    }),
    { seed: 1, numRuns: 20000 },
  );
});

test('returns the same matches as a full scan', () => {
  fc.assert(
    fc.property(hexArbitrary, fc.integer({ min: 1, max: 12 }), (hex, count) => {
      expect(catalog.findClosestPaints(hex, count)).toEqual(
        scanAllPaints(hex, count, isSolid),
      );
    }),
    { seed: 2, numRuns: 60 },
  );
});

test.each(['#000000', '#FFFFFF', '#808080', '#00FF00', '#0000FF', '#FF00FF'])(
  'returns the same matches as a full scan for %s',
  hex => {
    expect(catalog.findClosestPaints(hex, 5)).toEqual(
      scanAllPaints(hex, 5, isSolid),
    );
  },
);

test('returns the closest of the paints that pass the filter', () => {
  const filter = paint => paint.maker === 'Italeri';

  expect(catalog.findClosestPaints('#6A3FA0', 5, { filter })).toEqual(
    scanAllPaints('#6A3FA0', 5, paint => isSolid(paint) && filter(paint)),
  );
});

test('offers no metallic, clear, wash or primer by default', () => {
  const unsuitablePaints = catalog
    .findClosestPaints('#B0B0B0', 300)
    .filter(
      ({ paint }) =>
        ['metallic', 'clear', 'primer'].includes(paint.type) ||
        paint.category === 'wash',
    );

  expect(unsuitablePaints).toEqual([]);
});

test('offers metallics for a metallic reference', () => {
  const matches = catalog.findClosestPaints('#B0B0B0', 5, {
    appearance: 'metallic',
  });

  expect(matches.map(({ paint }) => paint.type)).toEqual(
    Array(5).fill('metallic'),
  );
});
