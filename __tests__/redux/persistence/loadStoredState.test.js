import { createMemoryKeyValueStore } from '../../../dev/services/createMemoryKeyValueStore';
import { discardUnreadableData } from '../../../src/redux/persistence/discardUnreadableData';
import { loadStoredState } from '../../../src/redux/persistence/loadStoredState';
import { serializeState } from '../../../src/redux/persistence/serializeState';
import { createStorageService } from '../../../src/services/createStorageService';
import { buildCustomColor, buildOwnedPaint } from '../../support/buildRecords';
import version1Entries from './fixtures/version1.json';

function createStorage(entries, failures) {
  return createStorageService({
    keyValueStore: createMemoryKeyValueStore({ entries, failures }),
  });
}

const loadEntries = entries => loadStoredState(createStorage(entries));
const white = buildOwnedPaint('white');

test('a fresh install loads no records, default settings and no premium', async () => {
  expect((await loadEntries({})).state).toMatchObject({
    ownedPaints: [],
    settings: { language: null, theme: 'system', dropMl: 0.05 },
    purchase: { premium: false },
  });
});

test('data written by storage version 1 loads', async () => {
  expect((await loadEntries(version1Entries)).state).toMatchObject({
    ownedPaints: [
      { catalogId: 'mr-hobby/white-mr-color', quantity: 3, note: '棚の上段' },
      { quantity: 0 },
    ],
    shoppingItems: [{ quantity: 2, checked: true, source: 'mix' }],
    customColors: [
      { name: 'Faded cockpit', components: [{ percent: 75 }, { percent: 25 }] },
    ],
    userPaints: [{ name: 'Cockpit green', hex: '#5A7040' }],
    barcodeLinks: [{ barcode: '2000000000008' }],
    settings: { language: 'ja', theme: 'dark', dropMl: 0.04 },
    purchase: { premium: true },
    inventoryView: { layout: 'grid', listSortKey: 'code' },
  });
});

test('a missing setting takes its default', async () => {
  const { state } = await loadEntries(
    serializeState({ settings: { theme: 'dark' } }),
  );
  expect(state.settings).toMatchObject({ theme: 'dark', dropMl: 0.05 });
});

test.each([
  ['truncated JSON', 'ownedPaints', '[{"id":"a'],
  ['empty text', 'ownedPaints', ''],
  ['an object for a list', 'ownedPaints', '{}'],
  ['a null record', 'ownedPaints', '[null]'],
  [
    'a negative quantity',
    'ownedPaints',
    JSON.stringify([{ ...white, quantity: -1 }]),
  ],
  [
    'a duplicate paint',
    'ownedPaints',
    JSON.stringify([white, { ...white, id: 'other' }]),
  ],
  [
    'a color without paints',
    'customColors',
    JSON.stringify([buildCustomColor('id', { components: [] })]),
  ],
  ['a list for the settings', 'settings', '[]'],
  ['text for a boolean', 'purchase', '{"premium":"true"}'],
])('%s is unreadable', async (_, stateKey, text) => {
  expect(await loadEntries({ [`v1/${stateKey}`]: text })).toMatchObject({
    status: 'unreadable',
    unreadableKeys: [stateKey],
  });
});

test('loading leaves unreadable data as it is', async () => {
  const storage = createStorage({ 'v1/ownedPaints': '[{' });
  await loadStoredState(storage);
  expect(await storage.readAllEntries()).toEqual({ 'v1/ownedPaints': '[{' });
});

test('data of a newer version is returned raw, including unknown keys', async () => {
  const entries = { storageVersion: '2', 'v2/ownedPaints': '[]' };
  expect(await loadEntries(entries)).toEqual({
    status: 'newerVersion',
    rawEntries: entries,
  });
});

test('a failed read is not treated as a fresh install', async () => {
  const storage = createStorage({}, new Set(['readError']));
  expect((await loadStoredState(storage)).status).toBe('readFailed');
});

describe('discardUnreadableData', () => {
  async function discardEntries(entries) {
    const storage = createStorage(entries);
    await discardUnreadableData(storage, await loadStoredState(storage));
    return storage;
  }

  test('keeps the valid records of an unreadable list', async () => {
    const black = buildOwnedPaint('black');
    const storage = await discardEntries(
      serializeState({ ownedPaints: [white, null, white, black] }),
    );
    expect((await loadStoredState(storage)).state.ownedPaints).toEqual([
      white,
      black,
    ]);
  });

  test('keeps the valid fields of unreadable settings', async () => {
    const storage = await discardEntries(
      serializeState({ settings: { language: 'ko', theme: 3 } }),
    );
    expect((await loadStoredState(storage)).state.settings).toMatchObject({
      language: 'ko',
      theme: 'system',
    });
  });

  test('keeps the readable keys', async () => {
    const storage = await discardEntries({
      ...version1Entries,
      'v1/shoppingItems': '[{',
    });
    expect((await loadStoredState(storage)).state.ownedPaints).toHaveLength(2);
  });

  test('copies the original text to another key', async () => {
    const storage = await discardEntries({ 'v1/ownedPaints': '[{' });
    expect(Object.entries(await storage.readAllEntries())).toContainEqual([
      expect.stringMatching(/^unreadable\/.+\/v1\/ownedPaints$/),
      '[{',
    ]);
  });
});
