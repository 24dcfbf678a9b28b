import { configureStore } from '@reduxjs/toolkit';
import { createPersistenceMiddleware } from './persistence/createPersistenceMiddleware';
import { INITIAL_RECORD_STATE } from './recordsReducer';
import { rootReducer } from './rootReducer';

/** @param preloadedState The state from loadStoredState. Missing keys take their initial values. */
export function createStore({ services, preloadedState }) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { ...INITIAL_RECORD_STATE, ...preloadedState },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse every record on every action, including each slider step.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(services.storage)),
  });
}
