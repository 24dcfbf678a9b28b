import { searchRecipes } from '../../../src/utils/recipes/searchRecipes';
import {
  createPool,
  getRecipeIds,
  mixPoolPaints,
} from '../../support/recipeSearch';

const PRIMARIES = createPool({
  white: '#FFFFFF',
  black: '#1A1A1A',
  red: '#C8202A',
  yellow: '#F5D020',
  blue: '#2050B0',
});

function findRecipes(targetHex, paints, options) {
  return searchRecipes({ targetHex, paints, maxPaintCount: 4, ...options })
    .recipes;
}

describe('matches', () => {
  test.each([
    { white: 85, black: 15 },
    { white: 60, yellow: 25, blue: 15 },
    { white: 55, red: 20, yellow: 15, blue: 10 },
  ])('finds an exact recipe for the mix %j', percentById => {
    const targetHex = mixPoolPaints(PRIMARIES, percentById);

    expect(findRecipes(targetHex, PRIMARIES)[0]).toMatchObject({
      hex: targetHex,
      deltaE: 0,
    });
  });

  test('lists the largest percent first', () => {
    const targetHex = mixPoolPaints(PRIMARIES, { white: 30, blue: 70 });

    expect(findRecipes(targetHex, PRIMARIES)[0].components).toEqual([
      { catalogId: 'blue', percent: 70 },
      { catalogId: 'white', percent: 30 },
    ]);
  });

  test('tints with black, although 60 paints are nearer the target', () => {
    const paleTints = Array.from({ length: 60 }, (_, index) => [
      `tint${index}`,
      `#E0E0${(160 + index).toString(16)}`,
    ]);
    const paints = createPool({
      ...Object.fromEntries(paleTints),
      black: '#000000',
    });
    const targetHex = mixPoolPaints(paints, { tint30: 95, black: 5 });

    expect(findRecipes(targetHex, paints)[0].deltaE).toBe(0);
  });
});

describe('tie-breaks', () => {
  const GREYS = createPool({
    white: '#FFFFFF',
    light: '#909090',
    dark: '#707070',
    charcoal: '#404040',
  });

  const TARGET_HEX = mixPoolPaints(GREYS, { white: 48, charcoal: 52 });

  test('prefers the paints nearest the result', () => {
    expect(getRecipeIds(findRecipes(TARGET_HEX, GREYS)[0])).toEqual([
      'dark',
      'light',
    ]);
  });

  test.each([
    ['a Set', new Set(['white', 'charcoal'])],
    ['an array', ['white', 'charcoal']],
  ])(
    'prefers owned paints, given as %s, to nearer ones',
    (_, ownedPaintIds) => {
      const [recipe] = findRecipes(TARGET_HEX, GREYS, { ownedPaintIds });

      expect(getRecipeIds(recipe)).toEqual(['charcoal', 'white']);
    },
  );

  test('prefers two missing paints to three owned ones', () => {
    const targetHex = mixPoolPaints(PRIMARIES, {
      white: 60,
      yellow: 25,
      blue: 15,
    });
    const paints = [
      ...PRIMARIES,
      ...createPool({ match: targetHex, twin: targetHex }),
    ];
    const ownedPaintIds = ['white', 'yellow', 'blue'];

    expect(
      findRecipes(targetHex, paints, { ownedPaintIds })[0].components,
    ).toHaveLength(2);
  });
});

describe('pools', () => {
  test.each([
    ['no paint', []],
    ['one paint', PRIMARIES.slice(0, 1)],
    ['one paint twice', [PRIMARIES[0], PRIMARIES[0]]],
    [
      'one paint per solvent',
      [PRIMARIES[0], { ...PRIMARIES[1], solvent: 'enamel' }],
    ],
    ['one paint with a color', [PRIMARIES[0], { ...PRIMARIES[1], hex: null }]],
  ])('completes without a recipe for %s', (_, paints) => {
    expect(
      searchRecipes({ targetHex: '#808080', paints, maxPaintCount: 4 }),
    ).toEqual({
      recipes: [],
      isComplete: true,
    });
  });

  test('returns the only pair of two paints, however far from the target', () => {
    const recipes = findRecipes('#00FF00', PRIMARIES.slice(0, 2));

    expect(recipes.map(getRecipeIds)).toEqual([['black', 'white']]);
  });

  test('returns five pairs from many paints of one color', () => {
    const paints = Array.from({ length: 200 }, (_, index) => ({
      id: `white${index}`,
      hex: '#FFFFFF',
      solvent: 'lacquer',
    }));

    const recipes = findRecipes('#808080', paints);

    expect(recipes.map(recipe => recipe.components.length)).toEqual([
      2, 2, 2, 2, 2,
    ]);
  });

  test('takes paints without a solvent as one group', () => {
    const paints = PRIMARIES.map(({ id, hex }) => ({ id, hex }));

    expect(findRecipes('#808080', paints)).toHaveLength(5);
  });
});

describe('requests', () => {
  test('accepts targetHex in lower case and without #', () => {
    expect(findRecipes('1a2b3c', PRIMARIES)).toEqual(
      findRecipes('#1A2B3C', PRIMARIES),
    );
  });

  test('rejects an invalid targetHex', () => {
    expect(() => findRecipes('#12GG00', PRIMARIES)).toThrow(
      'targetHex must be #RRGGBB',
    );
  });

  test.each([1, 5, undefined])('rejects maxPaintCount %s', maxPaintCount => {
    expect(() => findRecipes('#808080', PRIMARIES, { maxPaintCount })).toThrow(
      'maxPaintCount must be 2, 3 or 4',
    );
  });
});
