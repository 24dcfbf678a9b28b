/**
 * An in-memory stand-in for the methods of AsyncStorage 3 that the app and its tests use.
 * @param entries The initial text by key.
 * @param failures A Set, read on every call, that may hold 'readError' and 'writeError'.
 */
export function createMemoryKeyValueStore({
  entries = {},
  failures = new Set(),
} = {}) {
  const valuesByKey = new Map(Object.entries(entries));
  const getValue = key => valuesByKey.get(key) ?? null;

  function withFailure(failureName, operation) {
    return async (...parameters) => {
      if (failures.has(failureName)) {
        throw new Error(`Simulated storage failure: ${failureName}`);
      }
      return operation(...parameters);
    };
  }

  return {
    getItem: withFailure('readError', getValue),
    getMany: withFailure('readError', keys =>
      Object.fromEntries(keys.map(key => [key, getValue(key)])),
    ),
    getAllKeys: withFailure('readError', () => Array.from(valuesByKey.keys())),
    setItem: withFailure('writeError', (key, value) => {
      valuesByKey.set(key, value);
    }),
    setMany: withFailure('writeError', newEntries => {
      Object.entries(newEntries).forEach(([key, value]) =>
        valuesByKey.set(key, value),
      );
    }),
  };
}
