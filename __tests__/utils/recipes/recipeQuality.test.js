import { compareQuality } from '../../../scripts/bench/search/compareQuality';
import {
  samplePool,
  sampleTargets,
} from '../../../scripts/bench/search/samples';
import { searchExhaustively } from '../../../scripts/bench/search/searchExhaustively';
import { searchGrid } from '../../../scripts/bench/search/searchGrid';
import { calculateMean } from '../../../scripts/bench/statistics';
import { searchRecipes } from '../../../src/utils/recipes/searchRecipes';
import {
  createPool,
  getRecipeIds,
  mixPoolPaints,
} from '../../support/recipeSearch';

const SEED = 1;
const TARGETS = sampleTargets(14, SEED);

test.each([
  { poolSize: 8, maxPaintCount: 4 },
  { poolSize: 12, maxPaintCount: 3 },
  { poolSize: 60, maxPaintCount: 2 },
])(
  "does as well as the specification's grid with $poolSize paints, up to $maxPaintCount",
  options => {
    const excesses = compareQuality(
      { ...options, targets: TARGETS, seed: SEED },
      request => searchGrid(request)[0].deltaE,
    ).map(({ excess }) => excess);

    expect(calculateMean(excesses)).toBeLessThanOrEqual(0);
    expect(Math.max(...excesses)).toBeLessThanOrEqual(0.3);
  },
);

test('comes within 0.2 of exhaustive search at 1% steps', () => {
  const excesses = compareQuality(
    { poolSize: 5, maxPaintCount: 3, targets: TARGETS, seed: SEED },
    searchExhaustively,
  ).map(({ excess }) => excess);

  expect(Math.max(...excesses)).toBeLessThanOrEqual(0.2);
});

test('finds the minimum that CIEDE2000 has among the greys for a vivid purple', () => {
  const request = {
    targetHex: '#DF27FC',
    paints: createPool({
      pink: '#C79AB9',
      slate: '#637174',
      mint: '#B7E7E8',
      sand: '#C6C695',
    }),
    maxPaintCount: 3,
  };

  expect(searchRecipes(request).recipes[0].deltaE).toBeCloseTo(
    searchExhaustively(request),
    1,
  );
});

test('finds three distant paints among many nearer ones at the edge of the gamut', () => {
  const distantPaints = createPool({
    yellow: '#FFF212',
    green: '#00A54F',
    cream: '#F0F0D8',
  });
  const paints = [...samplePool(250, SEED), ...distantPaints];
  const targetHex = mixPoolPaints(paints, { yellow: 36, green: 13, cream: 51 });

  const { recipes } = searchRecipes({ targetHex, paints, maxPaintCount: 3 });

  expect(recipes[0].deltaE).toBeLessThanOrEqual(0.2);
});

test.each([0, 1, 2, 3, 4])(
  'finds the owned pair at index %d among 2,233 paints',
  index => {
    const paints = samplePool(2233, SEED);
    const ownedPaintIds = [paints[index].id, paints[index + 100].id].sort();
    const targetHex = mixPoolPaints(paints, {
      [ownedPaintIds[0]]: 63,
      [ownedPaintIds[1]]: 37,
    });

    const { recipes } = searchRecipes({
      targetHex,
      paints,
      maxPaintCount: 4,
      ownedPaintIds,
    });

    expect(getRecipeIds(recipes[0])).toEqual(ownedPaintIds);
  },
);
