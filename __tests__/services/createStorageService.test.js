import { createMemoryKeyValueStore } from '../../dev/services/createMemoryKeyValueStore';
import { createStorageService } from '../../src/services/createStorageService';

function createStorage(options) {
  return createStorageService({
    keyValueStore: createMemoryKeyValueStore(options),
  });
}

test('reads written entries, and null for a missing key', async () => {
  const storage = createStorage();
  await storage.writeEntries({ first: '1' });
  expect(await storage.readEntries(['first', 'second'])).toEqual({
    first: '1',
    second: null,
  });
});

test('a failed write names its keys', async () => {
  const storage = createStorage({ failures: new Set(['writeError']) });
  await expect(
    storage.writeEntries({ first: '1', second: '2' }),
  ).rejects.toThrow('Storage write failed for keys: first, second');
});
