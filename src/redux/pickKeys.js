export function pickKeys(state, keys) {
  return Object.fromEntries(keys.map(key => [key, state[key]]));
}

/** Returns the entries of newState whose values differ, by identity, from those of oldState. */
export function pickChangedKeys(oldState, newState) {
  return pickKeys(
    newState,
    Object.keys(newState).filter(key => newState[key] !== oldState[key]),
  );
}
