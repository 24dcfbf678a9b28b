import { deleteAllData } from '../sharedActions';
import { RECOVERY_COPY_PREFIX } from './storageKeys';

// Removing the keys would need a second transaction, so their values are overwritten instead.
async function createEmptyRecoveryCopies(storage) {
  const copyKeys = Object.keys(await storage.readAllEntries()).filter(key =>
    key.startsWith(RECOVERY_COPY_PREFIX),
  );
  return Object.fromEntries(copyKeys.map(key => [key, '']));
}

/** Writes the entries of a record action in one transaction. deleteAllData also erases the recovery copies. */
export async function writeChange(storage, action, entries) {
  const emptyCopies = deleteAllData.match(action)
    ? await createEmptyRecoveryCopies(storage)
    : {};
  await storage.writeEntries({ ...entries, ...emptyCopies });
}
