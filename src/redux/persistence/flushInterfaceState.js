import { createAction } from '@reduxjs/toolkit';

/** Saves unsaved interface state without the debounce delay. Its dispatch resolves after the write. */
export const flushInterfaceState = createAction(
  'persistence/flushInterfaceState',
);
