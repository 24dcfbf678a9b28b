import { runInNewContext } from 'node:vm';
import { runWorkletOnHermes } from '../../../scripts/bench/hermes/runWorkletOnHermes';
import { serializeWorklet } from '../../../scripts/bench/hermes/serializeWorklet';
import {
  MIXABLE_PAINTS,
  samplePool,
} from '../../../scripts/bench/search/samples';
import { searchRecipes } from '../../../src/utils/recipes/searchRecipes';

const OWNED_PAINT_IDS = samplePool(40, 1).map(paint => paint.id);

// Between them, these requests reach every pass of the solver.
const CASES = [
  ['the whole catalog', { targetHex: '#6B7F8E', paints: MIXABLE_PAINTS }],
  [
    'a pool that needs four paints',
    { targetHex: '#7A6A55', paints: samplePool(12, 1) },
  ],
  [
    'a target beyond the pool',
    { targetHex: '#00FF00', paints: samplePool(100, 1) },
  ],
  [
    'a target with a neutral minimum',
    { targetHex: '#FF00FF', paints: samplePool(8, 1) },
  ],
].map(([name, request]) => [
  name,
  { ...request, maxPaintCount: 4, ownedPaintIds: OWNED_PAINT_IDS },
]);

// The two engines' Math functions can differ in the last bit.
function getExpectedResult(request) {
  const { recipes, isComplete } = searchRecipes(request);
  return {
    isComplete,
    recipes: recipes.map(recipe => ({
      ...recipe,
      meanComponentDeltaE: expect.closeTo(recipe.meanComponentDeltaE, 9),
    })),
  };
}

describe.each(CASES)(
  'the serialized worklets equal a direct call for %s',
  (_, request) => {
    test('in an empty context', () => {
      const serializedSearch = runInNewContext(serializeWorklet(searchRecipes));

      expect(serializedSearch(request)).toEqual(getExpectedResult(request));
    });

    test('on Hermes', () => {
      expect(runWorkletOnHermes(searchRecipes, request)).toEqual(
        getExpectedResult(request),
      );
    });
  },
);

test('serialization rejects a worklet that captures an ordinary function', () => {
  const getConstant = () => 1;
  function callOrdinaryFunction() {
    'worklet';
    return getConstant();
  }

  expect(() => serializeWorklet(callOrdinaryFunction)).toThrow('getConstant');
});
