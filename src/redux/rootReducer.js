import { createAction } from '@reduxjs/toolkit';
import { INTERFACE_KEYS, interfaceReducer } from './interfaceReducer';
import { pickChangedKeys, pickKeys } from './pickKeys';

/** The payload is `{action, changes}`: a committed action, and the values that were written for it. */
export const publishChange = createAction('persistence/publishChange');

function reduceInterfaceState(state, action) {
  const changes = pickChangedKeys(
    state,
    interfaceReducer(pickKeys(state, INTERFACE_KEYS), action),
  );
  return Object.keys(changes).length === 0 ? state : { ...state, ...changes };
}

/** Records change only through publishChange, so the screen never shows one that is not stored. */
export function rootReducer(state, action) {
  return publishChange.match(action)
    ? {
        ...reduceInterfaceState(state, action.payload.action),
        ...action.payload.changes,
      }
    : reduceInterfaceState(state, action);
}
