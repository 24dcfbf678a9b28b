import { COLLECTION_NAMES, USER_PAINT_ID_PREFIX } from '../records/schemas';
import { mapCollections } from './backupFormat';

function listPaintIds(record) {
  if (record.components) {
    return record.components.map(component => component.catalogId);
  }
  return record.catalogId ? [record.catalogId] : [];
}

/**
 * Removes the backup's records that refer to a paint that would not resolve after import.
 * A catalog id that deviceRecords already use is kept, so Replace never drops it for being unknown.
 * @returns {{backup: object, skippedCounts: Object<string, number>}}
 */
export function skipUnknownPaints(backup, { catalog, deviceRecords }) {
  const deviceCatalogIds = COLLECTION_NAMES.flatMap(name =>
    deviceRecords[name].flatMap(listPaintIds),
  ).filter(id => !id.startsWith(USER_PAINT_ID_PREFIX));
  const retainedIds = new Set([
    ...deviceCatalogIds,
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
