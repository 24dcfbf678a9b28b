import { getStorageKey, STORAGE_VERSION, VERSION_KEY } from './storageKeys';

/** Converts some or all keys of the state to storage entries, including the version entry. */
export function serializeState(partialState) {
  const entries = { [VERSION_KEY]: String(STORAGE_VERSION) };
  for (const [stateKey, value] of Object.entries(partialState)) {
    entries[getStorageKey(stateKey)] = JSON.stringify(value);
  }
  return entries;
}
