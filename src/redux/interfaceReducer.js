import { combineReducers } from '@reduxjs/toolkit';
import {
  inventoryViewSlice,
  isValidInventoryViewState,
} from './inventoryViewSlice';
import { isValidMixState, mixSlice } from './mixSlice';
import {
  isValidSearchOptionsState,
  searchOptionsSlice,
} from './searchOptionsSlice';
import { deleteAllData } from './sharedActions';

export const INTERFACE_VALIDATORS = {
  mix: isValidMixState,
  searchOptions: isValidSearchOptionsState,
  inventoryView: isValidInventoryViewState,
};

/** The part of the state that is published at once and saved debounced. */
export const INTERFACE_KEYS = Object.keys(INTERFACE_VALIDATORS);

const slicesReducer = combineReducers({
  mix: mixSlice.reducer,
  searchOptions: searchOptionsSlice.reducer,
  inventoryView: inventoryViewSlice.reducer,
});

export const INITIAL_INTERFACE_STATE = slicesReducer(undefined, {
  type: 'interface/initialize',
});

/** @param interfaceState The INTERFACE_KEYS of the state. */
export function interfaceReducer(interfaceState, action) {
  return slicesReducer(
    deleteAllData.match(action) ? undefined : interfaceState,
    action,
  );
}
