import { mapCollections } from '../records/schemas';
import { listAllPaintIds, listPaintIds } from './listPaintIds';

/**
 * Removes the backup's records that refer to a paint that would not resolve after import.
 * An id that deviceRecords already use is kept, so Replace never drops it for being unknown.
 * @returns {{backup: object, skippedCounts: Object<string, number>}}
 */
export function skipUnknownPaints(backup, { catalog, deviceRecords }) {
  const retainedIds = new Set([
    ...listAllPaintIds(deviceRecords),
    ...backup.userPaints.map(paint => paint.id),
  ]);
  const isKnownId = id => retainedIds.has(id) || Boolean(catalog.getPaint(id));

  const collections = mapCollections(name =>
    backup[name].filter(record => listPaintIds(record).every(isKnownId)),
  );
  return {
    backup: { ...backup, ...collections },
    skippedCounts: mapCollections(
      name => backup[name].length - collections[name].length,
    ),
  };
}
