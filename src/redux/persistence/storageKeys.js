export const STORAGE_VERSION = 1;

// This key is the same in every version, so that an older app can detect newer data.
export const VERSION_KEY = 'storageVersion';

export function getStorageKey(stateKey) {
  return `v${STORAGE_VERSION}/${stateKey}`;
}

/** Starts the key of each copy that discardUnreadableData keeps. */
export const RECOVERY_COPY_PREFIX = 'unreadable/';
