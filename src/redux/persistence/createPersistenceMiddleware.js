import { INTERFACE_KEYS } from '../interfaceReducer';
import { pickChangedKeys, pickKeys } from '../pickKeys';
import { publishChange } from '../rootReducer';
import { commitChange } from './commitChange';
import { flushInterfaceState } from './flushInterfaceState';
import { prepareChange } from './prepareChange';
import { serializeState } from './serializeState';
import { writeChange } from './writeChange';

export const INTERFACE_SAVE_DELAY_MS = 500;

/** Returns a function that runs asynchronous tasks one at a time, in order. */
function createQueue() {
  let lastResult = Promise.resolve();
  return task => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}

function isFulfilled(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}

/** Handles commitChange and flushInterfaceState, and saves interface state debounced. */
export function createPersistenceMiddleware(storage) {
  return ({ dispatch, getState }) => {
    const enqueue = createQueue();
    const getInterfaceState = () => pickKeys(getState(), INTERFACE_KEYS);
    let savedInterfaceState = getInterfaceState();
    let saveTimeout;

    async function commitAction(action) {
      const change = prepareChange(getState(), action);
      if (change.status !== 'ready') {
        return change;
      }
      const { changes, entries, undoAction } = change;
      if (
        Object.keys(changes).length > 0 &&
        !(await isFulfilled(writeChange(storage, action, entries)))
      ) {
        return { status: 'writeFailed' };
      }
      dispatch(publishChange({ action, changes }));
      return { status: 'saved', undoAction };
    }

    // After a failed write the keys remain unsaved, so the next save includes them.
    async function saveInterfaceState() {
      const interfaceState = getInterfaceState();
      const changes = pickChangedKeys(savedInterfaceState, interfaceState);
      if (
        Object.keys(changes).length > 0 &&
        (await isFulfilled(storage.writeEntries(serializeState(changes))))
      ) {
        savedInterfaceState = interfaceState;
      }
    }

    return next => action => {
      if (commitChange.match(action)) {
        return enqueue(() => commitAction(action.payload));
      }
      if (flushInterfaceState.match(action)) {
        clearTimeout(saveTimeout);
        return enqueue(saveInterfaceState);
      }
      const oldState = getState();
      const result = next(action);
      if (INTERFACE_KEYS.some(key => getState()[key] !== oldState[key])) {
        clearTimeout(saveTimeout);
        saveTimeout = setTimeout(
          () => enqueue(saveInterfaceState),
          INTERFACE_SAVE_DELAY_MS,
        );
      }
      return result;
    };
  };
}
