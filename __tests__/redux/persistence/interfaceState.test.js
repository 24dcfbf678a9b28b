import {
  setInventoryLayout,
  setInventorySortKey,
} from '../../../src/redux/inventoryViewSlice';
import { setDropCount } from '../../../src/redux/mixSlice';
import { INTERFACE_SAVE_DELAY_MS } from '../../../src/redux/persistence/createPersistenceMiddleware';
import { flushInterfaceState } from '../../../src/redux/persistence/flushInterfaceState';
import { changeSearchOptions } from '../../../src/redux/searchOptionsSlice';
import { launchStore } from '../../support/launchStore';

beforeEach(() => jest.useFakeTimers());

test('the mix, the search options and the sort order survive a restart', async () => {
  const app = await launchStore();
  app.dispatch(setDropCount(42));
  app.dispatch(changeSearchOptions({ isOwnedOnly: true }));
  app.dispatch(setInventorySortKey('code'));

  await jest.advanceTimersByTimeAsync(INTERFACE_SAVE_DELAY_MS);
  await app.restart();

  expect(app.getState()).toMatchObject({
    mix: { dropCount: 42 },
    searchOptions: { isOwnedOnly: true },
    inventoryView: { listSortKey: 'code' },
  });
});

test('a run of changes causes one write', async () => {
  const app = await launchStore();
  const setMany = jest.spyOn(app.keyValueStore, 'setMany');
  for (const dropCount of [21, 22, 23]) {
    app.dispatch(setDropCount(dropCount));
    await jest.advanceTimersByTimeAsync(INTERFACE_SAVE_DELAY_MS - 1);
  }
  await jest.runAllTimersAsync();
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('a flush saves without the delay', async () => {
  const app = await launchStore();
  app.dispatch(setDropCount(42));
  await app.dispatch(flushInterfaceState());
  expect((await app.readStoredState()).mix.dropCount).toBe(42);
});

test('the next save includes the keys of a failed one', async () => {
  const app = await launchStore();
  app.failures.add('writeError');
  app.dispatch(setDropCount(42));
  await jest.runAllTimersAsync();
  app.failures.clear();

  app.dispatch(setInventoryLayout('grid'));
  await jest.runAllTimersAsync();

  expect((await app.readStoredState()).mix.dropCount).toBe(42);
});

test.each([null, 7, [], { layout: 'grid', listSortKey: 'price' }])(
  'the invalid stored value %j falls back to the initial state',
  async value => {
    const app = await launchStore({
      mix: value,
      searchOptions: value,
      inventoryView: value,
    });
    expect(app.getState()).toEqual((await launchStore()).getState());
  },
);

test('a field that the stored value lacks takes its default', async () => {
  const app = await launchStore({ inventoryView: { layout: 'grid' } });

  expect(app.getState().inventoryView).toMatchObject({
    layout: 'grid',
    listSortKey: 'maker',
  });
});
