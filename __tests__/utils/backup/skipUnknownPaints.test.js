import { skipUnknownPaints } from '../../../src/utils/backup/skipUnknownPaints';
import { createCatalog } from '../../../src/utils/catalog/createCatalog';
import { mapCollections } from '../../../src/utils/records/schemas';
import {
  buildCustomColor,
  buildOwnedPaint,
  buildShoppingItem,
  buildUserPaint,
} from '../../support/buildRecords';

const catalog = createCatalog([{ id: 'paint-0', barcodes: [] }]);
const buildState = fields => ({ ...mapCollections(() => []), ...fields });

function skipUnknownRecords(backupFields, deviceFields) {
  return skipUnknownPaints(buildState(backupFields), {
    catalog,
    deviceRecords: buildState(deviceFields),
  });
}

test('skips and counts records with an unknown catalogId', () => {
  const { backup, skippedCounts } = skipUnknownRecords({
    ownedPaints: [buildOwnedPaint('paint-0'), buildOwnedPaint('__proto__')],
    shoppingItems: [buildShoppingItem('unknown')],
    barcodeLinks: [{ barcode: '2000000000008', catalogId: 'unknown' }],
  });

  expect(backup.ownedPaints).toEqual([buildOwnedPaint('paint-0')]);
  expect(skippedCounts).toEqual({
    ownedPaints: 1,
    shoppingItems: 1,
    customColors: 0,
    userPaints: 0,
    barcodeLinks: 1,
  });
});

test('skips a whole custom color that has one unknown paint', () => {
  expect(
    skipUnknownRecords({ customColors: [buildCustomColor('1')] }).backup
      .customColors,
  ).toEqual([]);
});

test('keeps records that refer to a user paint in the backup, even a deleted one', () => {
  const { backup } = skipUnknownRecords({
    shoppingItems: [buildShoppingItem('user/1')],
    userPaints: [buildUserPaint('user/1', { isDeleted: true })],
  });

  expect(backup.shoppingItems).toHaveLength(1);
});

test.each(['from-a-newer-catalog', 'user/unreadable'])(
  'keeps the unknown id %s when the device already uses it',
  catalogId => {
    const records = { ownedPaints: [buildOwnedPaint(catalogId)] };

    expect(
      skipUnknownRecords(records, records).backup.ownedPaints,
    ).toHaveLength(1);
  },
);
