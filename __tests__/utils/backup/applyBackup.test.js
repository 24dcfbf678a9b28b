import { applyBackup } from '../../../src/utils/backup/applyBackup';
import { countMergeChanges } from '../../../src/utils/backup/countRecords';
import { mapCollections } from '../../../src/utils/records/schemas';
import {
  buildCustomColor,
  buildOwnedPaint,
  buildShoppingItem,
} from '../../support/buildRecords';

const DEVICE_SETTINGS = {
  language: null,
  theme: 'dark',
  dropMl: 0.05,
  hasSeenNotice: true,
};
const LATER = '2026-06-01T00:00:00.000Z';

const buildState = fields => ({
  ...mapCollections(() => []),
  settings: DEVICE_SETTINGS,
  ...fields,
});

function mergeLists(name, deviceRecords, backupRecords) {
  return applyBackup(
    buildState({ [name]: deviceRecords }),
    buildState({ [name]: backupRecords }),
    'merge',
  )[name];
}

describe('replace', () => {
  test('drops the records that the backup lacks', () => {
    const ownedPaints = [buildOwnedPaint('b')];
    const device = buildState({
      ownedPaints: [buildOwnedPaint('a')],
      shoppingItems: [buildShoppingItem('a')],
    });

    expect(
      applyBackup(device, buildState({ ownedPaints }), 'replace'),
    ).toMatchObject({ ownedPaints, shoppingItems: [] });
  });

  test('takes the settings that the backup has and keeps the others', () => {
    const backup = buildState({ settings: { language: 'ko' } });

    expect(applyBackup(buildState(), backup, 'replace').settings).toEqual({
      ...DEVICE_SETTINGS,
      language: 'ko',
    });
  });
});

describe('merge', () => {
  test('leaves the settings alone', () => {
    const backup = buildState({ settings: { language: 'ko' } });

    expect(applyBackup(buildState(), backup, 'merge').settings).toBe(
      DEVICE_SETTINGS,
    );
  });

  test('appends unmatched records', () => {
    const [first, second] = [buildOwnedPaint('a'), buildOwnedPaint('b')];

    expect(mergeLists('ownedPaints', [first], [second])).toEqual([
      first,
      second,
    ]);
  });

  test('keeps both paints when they have the same record id', () => {
    const merged = mergeLists(
      'ownedPaints',
      [buildOwnedPaint('a', { id: '1' })],
      [buildOwnedPaint('b', { id: '1', quantity: 5 })],
    );

    expect(merged).toMatchObject([
      { id: '1', catalogId: 'a', quantity: 1 },
      { id: '1/b', catalogId: 'b', quantity: 5 },
    ]);
  });

  test.each([
    ['ownedPaints', buildOwnedPaint, 2, 5],
    ['ownedPaints', buildOwnedPaint, 5, 2],
    ['shoppingItems', buildShoppingItem, 2, 5],
  ])(
    'keeps the larger quantity of %s that share a catalogId (%#)',
    (name, buildRecord, deviceQuantity, backupQuantity) => {
      const merged = mergeLists(
        name,
        [buildRecord('a', { quantity: deviceQuantity })],
        [buildRecord('a', { id: 'other', quantity: backupQuantity })],
      );

      expect(merged).toEqual([buildRecord('a', { quantity: 5 })]);
    },
  );

  test('keeps both notes without truncation', () => {
    const [deviceNote, backupNote] = ['a'.repeat(500), 'b'.repeat(500)];

    const [merged] = mergeLists(
      'ownedPaints',
      [buildOwnedPaint('a', { note: deviceNote })],
      [buildOwnedPaint('a', { note: backupNote })],
    );

    expect(merged.note).toBe(`${deviceNote}\n${backupNote}`);
  });

  test('does not repeat notes when two phones exchange backups repeatedly', () => {
    const exchangeBackups = ([first, second]) => [
      mergeLists('ownedPaints', first, second),
      mergeLists('ownedPaints', second, first),
    ];
    const phones = ['Top shelf', 'Half empty'].map(note => [
      buildOwnedPaint('a', { note }),
    ]);

    expect(exchangeBackups(exchangeBackups(phones))).toMatchObject([
      [{ note: 'Top shelf\nHalf empty' }],
      [{ note: 'Half empty\nTop shelf' }],
    ]);
  });

  test('keeps the newer custom color from either side', () => {
    const older = buildCustomColor('1');
    const newer = buildCustomColor('1', { name: 'Deck tan', updatedAt: LATER });

    expect(mergeLists('customColors', [older], [newer])).toEqual([newer]);
    expect(mergeLists('customColors', [newer], [older])).toEqual([newer]);
  });

  test('keeps the paint that the device links to a barcode', () => {
    const link = { barcode: '2000000000008', catalogId: 'a' };

    expect(
      mergeLists('barcodeLinks', [link], [{ ...link, catalogId: 'b' }]),
    ).toEqual([link]);
  });

  test('counts added and updated records, not unchanged ones', () => {
    const device = buildState({
      ownedPaints: [buildOwnedPaint('a'), buildOwnedPaint('b')],
    });
    const backup = buildState({
      ownedPaints: [
        buildOwnedPaint('a'),
        buildOwnedPaint('b', { quantity: 2 }),
        buildOwnedPaint('c'),
      ],
      shoppingItems: [buildShoppingItem('a')],
    });

    expect(
      countMergeChanges(device, applyBackup(device, backup, 'merge')),
    ).toEqual({ addedCount: 2, updatedCount: 1 });
  });
});
