import { samplePool } from '../../../scripts/bench/search/samples';
import { searchRecipes } from '../../../src/utils/recipes/searchRecipes';

const REQUEST = {
  targetHex: '#1A2B3C',
  paints: samplePool(100, 1),
  maxPaintCount: 4,
};

/** Returns an onProgress callback that calls `action` once the pairs have been searched. */
function callAfterPairs(action) {
  return jest
    .fn()
    .mockImplementationOnce(() => {})
    .mockImplementationOnce(action);
}

function countPaints({ recipes }) {
  return recipes.map(recipe => recipe.components.length);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the best recipes so far after 8 s', () => {
  const onProgress = callAfterPairs(() => jest.advanceTimersByTime(8000));

  const result = searchRecipes({ ...REQUEST, onProgress });

  expect(result.isComplete).toBe(false);
  expect(countPaints(result)).toEqual([2, 2, 2, 2, 2]);
});

test('completes a search that takes just under 8 s', () => {
  const onProgress = callAfterPairs(() => jest.advanceTimersByTime(7999));

  expect(searchRecipes({ ...REQUEST, onProgress })).toEqual(
    searchRecipes(REQUEST),
  );
});

test('returns the best recipes so far when cancelled', () => {
  const isCancelled = jest.fn(() => false);
  const onProgress = callAfterPairs(() => isCancelled.mockReturnValue(true));

  const result = searchRecipes({ ...REQUEST, isCancelled, onProgress });

  expect(result.isComplete).toBe(false);
  expect(countPaints(result)).toEqual([2, 2, 2, 2, 2]);
});

test('returns recipes even if the timeout has passed at the start', () => {
  const result = searchRecipes({ ...REQUEST, timeoutMs: 0 });

  expect(result.isComplete).toBe(false);
  expect(result.recipes).toHaveLength(5);
});

test('reports progress that rises to 1', () => {
  const values = [];

  searchRecipes({
    ...REQUEST,
    targetHex: '#FF00FF',
    onProgress: value => values.push(value),
  });

  expect(values).toEqual([...new Set(values)].sort());
  expect(values[0]).toBeGreaterThan(0);
  expect(values.at(-1)).toBe(1);
});
