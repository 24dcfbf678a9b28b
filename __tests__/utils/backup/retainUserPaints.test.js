import { applyBackup } from '../../../src/utils/backup/applyBackup';
import { retainUserPaints } from '../../../src/utils/backup/retainUserPaints';
import { mapCollections } from '../../../src/utils/records/schemas';
import { buildShoppingItem, buildUserPaint } from '../../support/buildRecords';

const EMPTY_COLLECTIONS = mapCollections(() => []);
const DEVICE_STATE = {
  ...EMPTY_COLLECTIONS,
  userPaints: [buildUserPaint('user/mixed'), buildUserPaint('user/other')],
  mix: {
    components: [
      { catalogId: 'user/mixed', percent: 50 },
      { catalogId: 'white', percent: 50 },
    ],
  },
};

function importUserPaints(collections, mode) {
  const backup = retainUserPaints(
    { ...EMPTY_COLLECTIONS, ...collections },
    DEVICE_STATE,
  );
  return applyBackup(DEVICE_STATE, backup, mode).userPaints;
}

test('Replace keeps only the user paint in the current mix, as deleted', () => {
  expect(importUserPaints({}, 'replace')).toEqual([
    buildUserPaint('user/mixed', { isDeleted: true }),
  ]);
});

test('Replace keeps a user paint that a backup record refers to', () => {
  const shoppingItems = [buildShoppingItem('user/other')];

  expect(importUserPaints({ shoppingItems }, 'replace')).toContainEqual(
    buildUserPaint('user/other', { isDeleted: true }),
  );
});

test("Replace takes the backup's version of a user paint in the mix", () => {
  const userPaints = [buildUserPaint('user/mixed', { name: 'Rust' })];

  expect(importUserPaints({ userPaints }, 'replace')).toEqual(userPaints);
});

test("Merge leaves the device's user paints unchanged", () => {
  expect(importUserPaints({}, 'merge')).toEqual(DEVICE_STATE.userPaints);
});
