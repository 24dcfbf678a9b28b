import paints from '../../assets/catalog.json';
import { mixColors } from '../../src/utils/color/mixColors';
import { createUuid } from '../../src/utils/records/createUuid';

const TIMESTAMP = '2027-01-03T10:00:00.000Z';

const paintsById = new Map(paints.map(paint => [paint.id, paint]));

/** Returns the ids of the catalog's first `paintCount` paints, core products first. */
export function listPaintIds(paintCount) {
  return [...paints]
    .sort((paintA, paintB) => paintB.isCore - paintA.isCore)
    .slice(0, paintCount)
    .map(paint => paint.id);
}

export function createOwnedPaint(catalogId, fields) {
  return {
    id: createUuid(),
    catalogId,
    quantity: 1,
    note: '',
    addedAt: TIMESTAMP,
    ...fields,
  };
}

export function createShoppingItem(catalogId, fields) {
  return {
    id: createUuid(),
    catalogId,
    quantity: 1,
    checked: false,
    source: 'manual',
    addedAt: TIMESTAMP,
    ...fields,
  };
}

/** `percentsById` maps each catalog id to its percent. */
export function createCustomColorRecord(name, percentsById, fields) {
  const components = Object.entries(percentsById).map(
    ([catalogId, percent]) => ({ catalogId, percent }),
  );
  const hex = mixColors(
    components.map(({ catalogId, percent }) => ({
      hex: paintsById.get(catalogId).hex,
      percent,
    })),
  );
  return {
    id: createUuid(),
    name,
    note: '',
    hex,
    components,
    targetHex: null,
    deltaE: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function createUserPaintRecord(fields) {
  return {
    id: `user/${createUuid()}`,
    maker: '',
    code: '',
    name: 'Decanted grey',
    hex: '#75858C',
    solvent: 'lacquer',
    finish: 'flat',
    isDeleted: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}
