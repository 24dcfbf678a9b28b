import fc from 'fast-check';
import { searchExhaustively } from '../../../scripts/bench/search/searchExhaustively';
import {
  calculateHexDeltaE,
  roundDeltaE,
} from '../../../src/utils/color/deltaE';
import { calculateMeanComponentDeltaE } from '../../../src/utils/color/meanComponentDeltaE';
import { mixColors } from '../../../src/utils/color/mixColors';
import { searchRecipes } from '../../../src/utils/recipes/searchRecipes';
import { greyHexArbitrary, hexArbitrary } from '../../support/colorArbitraries';
import { getRecipeIds, resolveComponents } from '../../support/recipeSearch';

const SOLVENTS = ['lacquer', 'enamel'];

const paintArbitrary = fc.record({
  // Greys are collinear and the constants repeat, which makes degenerate sets.
  hex: fc.oneof(
    { arbitrary: hexArbitrary, weight: 4 },
    greyHexArbitrary,
    fc.constantFrom('#FFFFFF', '#000000'),
  ),
  solvent: fc.constantFrom(...SOLVENTS),
  isOwned: fc.boolean(),
});

const requestArbitrary = fc
  .record({
    targetHex: fc.oneof(hexArbitrary, greyHexArbitrary),
    paints: fc.array(paintArbitrary, {
      minLength: 2,
      maxLength: 30,
      size: 'max',
    }),
    maxPaintCount: fc.constantFrom(2, 3, 4),
  })
  .map(request => {
    const paints = request.paints.map((paint, index) => ({
      ...paint,
      id: `paint${index}`,
    }));
    const ownedPaintIds = paints
      .filter(paint => paint.isOwned)
      .map(paint => paint.id);
    return { ...request, paints, ownedPaintIds };
  });

const searches = fc
  .sample(fc.noBias(requestArbitrary), { seed: 1, numRuns: 40 })
  .map(request => ({ request, recipes: searchRecipes(request).recipes }));

const results = searches.flatMap(({ request, recipes }) =>
  recipes.map(recipe => ({
    request,
    recipe,
    components: resolveComponents(recipe, request.paints),
  })),
);

test('a recipe has 2 to maxPaintCount distinct paints', () => {
  for (const { request, recipe, components } of results) {
    expect(new Set(getRecipeIds(recipe)).size).toBe(components.length);
    expect(components.length).toBeGreaterThanOrEqual(2);
    expect(components.length).toBeLessThanOrEqual(request.maxPaintCount);
  }
});

test('percents are positive integers that total 100', () => {
  for (const { components } of results) {
    const percents = components.map(component => component.percent);
    expect(
      percents.filter(percent => Number.isInteger(percent) && percent >= 1),
    ).toEqual(percents);
    expect(percents.reduce((sum, percent) => sum + percent)).toBe(100);
  }
});

test('a recipe uses only the solvent that it names', () => {
  for (const { request, recipe } of results) {
    const paints = request.paints.filter(({ id }) =>
      getRecipeIds(recipe).includes(id),
    );
    expect(new Set(paints.map(paint => paint.solvent))).toEqual(
      new Set([recipe.solvent]),
    );
  }
});

test('the figures of a recipe are those that Mix shows for it', () => {
  for (const { request, recipe, components } of results) {
    const hex = mixColors(components);
    expect(recipe).toMatchObject({
      hex,
      deltaE: roundDeltaE(calculateHexDeltaE(request.targetHex, hex)),
      meanComponentDeltaE: expect.closeTo(
        calculateMeanComponentDeltaE(components, hex),
        9,
      ),
    });
  }
});

test('a third or fourth paint lowers deltaE', () => {
  const largeResults = results.filter(
    ({ components }) => components.length > 2,
  );
  expect(largeResults).not.toHaveLength(0);
  for (const { request, recipe, components } of largeResults) {
    const subsetDeltaE = searchExhaustively({
      targetHex: request.targetHex,
      paints: components,
      maxPaintCount: components.length - 1,
    });
    expect(recipe.deltaE).toBeLessThan(roundDeltaE(subsetDeltaE));
  }
});

test('no two recipes have the same paints', () => {
  for (const { recipes } of searches) {
    const setKeys = recipes.map(recipe => getRecipeIds(recipe).join());
    expect(new Set(setKeys).size).toBe(recipes.length);
  }
});

test('there are five recipes, or at least one for each pair of paints', () => {
  for (const { request, recipes } of searches) {
    const pairCount = SOLVENTS.map(
      solvent =>
        request.paints.filter(paint => paint.solvent === solvent).length,
    ).reduce((sum, count) => sum + (count * (count - 1)) / 2, 0);
    expect(recipes.length).toBeGreaterThanOrEqual(Math.min(pairCount, 5));
    expect(recipes.length).toBeLessThanOrEqual(5);
  }
});

test('recipes are sorted by deltaE, paint count, missing count and meanComponentDeltaE', () => {
  for (const { request, recipes } of searches) {
    const countMissing = recipe =>
      getRecipeIds(recipe).filter(id => !request.ownedPaintIds.includes(id))
        .length;
    const expected = [...recipes].sort(
      (recipeA, recipeB) =>
        recipeA.deltaE - recipeB.deltaE ||
        recipeA.components.length - recipeB.components.length ||
        countMissing(recipeA) - countMissing(recipeB) ||
        recipeA.meanComponentDeltaE - recipeB.meanComponentDeltaE,
    );
    expect(recipes).toEqual(expected);
  }
});
