import { createSearchWorkerService } from '../../src/services/createSearchWorkerService';
import { searchRecipes } from '../../src/utils/recipes/searchRecipes';
import { createPool } from '../support/recipeSearch';
import { getCreatedRuntimes, workerClock } from '../support/workletsMock';

jest.mock('react-native-worklets', () => require('../support/workletsMock'));

const REQUEST = {
  targetHex: '#808080',
  paints: createPool({
    white: '#FFFFFF',
    light: '#909090',
    dark: '#707070',
    charcoal: '#404040',
  }),
  maxPaintCount: 3,
  ownedPaintIds: new Set(['white', 'charcoal']),
};
const CANCELLED_RESULT = { isComplete: false, isCancelled: true };

beforeEach(() => {
  workerClock.msPerReading = 0;
  getCreatedRuntimes().length = 0;
});

test('resolves with the result of a direct call', async () => {
  const result = await createSearchWorkerService().searchRecipes(REQUEST);

  expect(result).toEqual({ ...searchRecipes(REQUEST), isCancelled: false });
});

test('creates one runtime, at the first search', async () => {
  const service = createSearchWorkerService();
  expect(getCreatedRuntimes()).toHaveLength(0);

  await service.searchRecipes(REQUEST);
  await service.searchRecipes(REQUEST);

  expect(getCreatedRuntimes()).toHaveLength(1);
});

test('stops the search when its signal aborts', async () => {
  const controller = new AbortController();
  const search = createSearchWorkerService().searchRecipes(REQUEST, {
    signal: controller.signal,
  });

  controller.abort();

  expect(await search).toMatchObject(CANCELLED_RESULT);
});

test('does not search when its signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const result = await createSearchWorkerService().searchRecipes(REQUEST, {
    signal: controller.signal,
  });

  expect(result).toEqual({ ...CANCELLED_RESULT, recipes: [] });
});

test('cancels a running search when a second one starts', async () => {
  const service = createSearchWorkerService();

  const [first, second] = await Promise.all([
    service.searchRecipes(REQUEST),
    service.searchRecipes(REQUEST),
  ]);

  expect(first).toMatchObject(CANCELLED_RESULT);
  expect(second).toMatchObject({ isComplete: true, isCancelled: false });
});

test('reports the progress of a slow search', async () => {
  workerClock.msPerReading = 100;
  const onProgress = jest.fn();

  await createSearchWorkerService().searchRecipes(REQUEST, { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('sends no progress within the first 100 ms', async () => {
  const onProgress = jest.fn();

  await createSearchWorkerService().searchRecipes(REQUEST, { onProgress });

  expect(onProgress).not.toHaveBeenCalled();
});

test('rejects with an error from the runtime, and then searches again', async () => {
  const service = createSearchWorkerService();

  await expect(
    service.searchRecipes({ ...REQUEST, maxPaintCount: 9 }),
  ).rejects.toThrow('maxPaintCount');
  expect(await service.searchRecipes(REQUEST)).toMatchObject({
    isComplete: true,
  });
});
