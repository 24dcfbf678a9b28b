import { COLLECTION_NAMES } from '../records/schemas';

/** Lists the ids of the paints that a record, or the current mix, refers to. */
export function listPaintIds(record) {
  if (record.components) {
    return record.components.map(component => component.catalogId);
  }
  return record.catalogId ? [record.catalogId] : [];
}

/** Lists the ids of the paints that any record of a state or a backup refers to. */
export function listAllPaintIds(collections) {
  return COLLECTION_NAMES.flatMap(name =>
    collections[name].flatMap(listPaintIds),
  );
}
