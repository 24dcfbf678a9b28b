import { createAction } from '@reduxjs/toolkit';
import { createPlainReducer } from './createPlainReducer';

export const INITIAL_SETTINGS = {
  // null follows the device's language.
  language: null,
  theme: 'system',
  dropMl: 0.05,
  hasSeenNotice: false,
};

export const changeSettings = createAction('settings/change');

export const settingsReducer = createPlainReducer(INITIAL_SETTINGS, {
  [changeSettings.type]: (settings, changes) => ({ ...settings, ...changes }),
});

export const selectSettings = state => state.settings;
