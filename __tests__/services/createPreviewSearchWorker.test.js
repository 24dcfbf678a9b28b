import { createPreviewSearchWorker } from '../../dev/services/createPreviewSearchWorker';
import { searchRecipes } from '../../src/utils/recipes/searchRecipes';
import { createPool } from '../support/recipeSearch';

const REQUEST = {
  targetHex: '#808080',
  paints: createPool({ white: '#FFFFFF', black: '#000000' }),
  maxPaintCount: 2,
};

test('resolves with the result of a direct call', async () => {
  const result = await createPreviewSearchWorker().searchRecipes(REQUEST);

  expect(result).toEqual({ ...searchRecipes(REQUEST), isCancelled: false });
});

test('can be cancelled after the call returns', async () => {
  const controller = new AbortController();
  const search = createPreviewSearchWorker().searchRecipes(REQUEST, {
    signal: controller.signal,
  });

  controller.abort();

  expect(await search).toEqual({
    recipes: [],
    isComplete: false,
    isCancelled: true,
  });
});
