const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export const PREMIUM_PURCHASE = {
  premium: true,
  purchaseId: 'purchase-1',
  isPending: false,
};

export function buildOwnedPaint(catalogId, fields) {
  return {
    id: `owned-${catalogId}`,
    catalogId,
    quantity: 1,
    note: '',
    addedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildShoppingItem(catalogId, fields) {
  return {
    id: `item-${catalogId}`,
    catalogId,
    quantity: 1,
    checked: false,
    source: 'manual',
    addedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildCustomColor(id, fields) {
  return {
    id,
    name: 'Hull grey',
    note: '',
    hex: '#808080',
    components: [
      { catalogId: 'paint-0', percent: 60 },
      { catalogId: 'paint-1', percent: 40 },
    ],
    targetHex: null,
    deltaE: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

export function buildUserPaint(id, fields) {
  return {
    id,
    maker: '',
    code: '',
    name: 'Cockpit green',
    hex: '#5A7040',
    solvent: 'lacquer',
    finish: null,
    isDeleted: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...fields,
  };
}

/** Builds recordCount records with the keys paint-0, paint-1 and so on. */
export function buildRecords(recordCount, buildRecord) {
  return Array.from({ length: recordCount }, (_, index) =>
    buildRecord(`paint-${index}`),
  );
}
