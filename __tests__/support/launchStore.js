import { createMemoryKeyValueStore } from '../../dev/services/createMemoryKeyValueStore';
import { createStore } from '../../src/redux/createStore';
import { commitChange } from '../../src/redux/persistence/commitChange';
import { loadStoredState } from '../../src/redux/persistence/loadStoredState';
import { serializeState } from '../../src/redux/persistence/serializeState';
import { createStorageService } from '../../src/services/createStorageService';

/** Loads a real store from in-memory storage that holds storedState, as the app does at launch. */
export async function launchStore(storedState = {}) {
  const failures = new Set();
  const keyValueStore = createMemoryKeyValueStore({
    entries: serializeState(storedState),
    failures,
  });
  const storage = createStorageService({ keyValueStore });
  let store;

  async function restart() {
    const { status, state } = await loadStoredState(storage);
    if (status !== 'loaded') {
      throw new Error(`loadStoredState returned status ${status}`);
    }
    store = createStore({ services: { storage }, preloadedState: state });
  }

  await restart();
  return {
    failures,
    keyValueStore,
    restart,
    getState: () => store.getState(),
    dispatch: action => store.dispatch(action),
    commit: action => store.dispatch(commitChange(action)),
    readStoredState: async () => (await loadStoredState(storage)).state,
  };
}
