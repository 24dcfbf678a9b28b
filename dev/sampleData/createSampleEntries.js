import { serializeState } from '../../src/redux/persistence/serializeState';
import {
  STORAGE_VERSION,
  VERSION_KEY,
} from '../../src/redux/persistence/storageKeys';
import { INITIAL_PURCHASE } from '../../src/redux/purchaseSlice';
import { INITIAL_SETTINGS } from '../../src/redux/settingsSlice';
import { SAMPLE_STATES } from './sampleStates';

/** Returns storage entries that hold `state` for a user who is past the first-launch notice. */
export function createStateEntries(state, { isPremium }) {
  return serializeState({
    purchase: { ...INITIAL_PURCHASE, premium: isPremium },
    ...state,
    settings: { ...INITIAL_SETTINGS, hasSeenNotice: true, ...state.settings },
  });
}

/** `name` is a key of SAMPLE_STATES, or 'newerVersion'. */
export function createSampleEntries(name, options) {
  return name === 'newerVersion'
    ? { [VERSION_KEY]: String(STORAGE_VERSION + 1) }
    : createStateEntries(SAMPLE_STATES[name](), options);
}
