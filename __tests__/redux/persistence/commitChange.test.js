import { createCustomColor } from '../../../src/redux/customColorsSlice';
import { setInventoryLayout } from '../../../src/redux/inventoryViewSlice';
import {
  addOwnedPaints,
  changeOwnedQuantity,
  setOwnedNote,
} from '../../../src/redux/ownedPaintsSlice';
import { changeSettings } from '../../../src/redux/settingsSlice';
import {
  importBackup,
  markItemsBought,
} from '../../../src/redux/sharedActions';
import {
  buildCustomColor,
  buildOwnedPaint,
  buildRecords,
  buildShoppingItem,
  PREMIUM_PURCHASE,
} from '../../support/buildRecords';
import { launchStore } from '../../support/launchStore';

const incrementQuantity = changeOwnedQuantity({ catalogId: 'white', delta: 1 });
const launchWithPaint = fields =>
  launchStore({ ownedPaints: [buildOwnedPaint('white', fields)] });

/** Suspends the next write. Resolves, once it starts, to the function that completes it. */
function suspendNextWrite(keyValueStore) {
  return new Promise(resolveStart => {
    jest
      .spyOn(keyValueStore, 'setMany')
      .mockImplementationOnce(() => new Promise(resolveStart));
  });
}

beforeEach(() => jest.useFakeTimers());

test('a saved change survives a restart', async () => {
  const app = await launchWithPaint();
  await app.commit(incrementQuantity);
  await app.restart();
  expect(app.getState().ownedPaints[0].quantity).toBe(2);
});

test('a change is not published while its write is in progress', async () => {
  const app = await launchWithPaint();
  const writeStart = suspendNextWrite(app.keyValueStore);
  app.commit(incrementQuantity);
  await writeStart;
  expect(app.getState().ownedPaints[0].quantity).toBe(1);
});

test('publishing keeps interface state that changed during the write', async () => {
  const app = await launchWithPaint();
  const writeStart = suspendNextWrite(app.keyValueStore);
  const result = app.commit(incrementQuantity);
  const completeWrite = await writeStart;

  app.dispatch(setInventoryLayout('grid'));
  completeWrite();
  await result;

  expect(app.getState()).toMatchObject({
    ownedPaints: [{ quantity: 2 }],
    inventoryView: { layout: 'grid' },
  });
});

test('a failed write keeps the old value', async () => {
  const app = await launchWithPaint();
  app.failures.add('writeError');
  expect(await app.commit(incrementQuantity)).toEqual({
    status: 'writeFailed',
  });
  expect(app.getState().ownedPaints[0].quantity).toBe(1);
});

test('retrying a failed write applies the change once', async () => {
  const app = await launchWithPaint();
  app.failures.add('writeError');
  await app.commit(incrementQuantity);
  app.failures.clear();
  await app.commit(incrementQuantity);
  expect(app.getState().ownedPaints[0].quantity).toBe(2);
});

test('rapid changes are all applied, in order', async () => {
  const app = await launchWithPaint();
  await Promise.all(
    [-1, -1, 1, 1, 1].map(delta =>
      app.commit(changeOwnedQuantity({ catalogId: 'white', delta })),
    ),
  );
  expect(app.getState().ownedPaints[0].quantity).toBe(3);
});

test('a change writes only its changed keys, in one call', async () => {
  const app = await launchStore({
    shoppingItems: [buildShoppingItem('white')],
  });
  const setMany = jest.spyOn(app.keyValueStore, 'setMany');
  await app.commit(markItemsBought(['white']));
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    ['storageVersion', 'v1/ownedPaints', 'v1/shoppingItems'],
  ]);
});

test('a record action that bypasses commitChange changes nothing', async () => {
  const app = await launchStore();
  app.dispatch(addOwnedPaints(['white']));
  expect(app.getState().ownedPaints).toEqual([]);
});

describe('refusals', () => {
  const setNote = note => setOwnedNote({ catalogId: 'white', note });
  const duplicateBackup = {
    ownedPaints: [buildOwnedPaint('black'), buildOwnedPaint('black')],
    shoppingItems: [],
    customColors: [],
    userPaints: [],
    barcodeLinks: [],
  };

  test.each([
    ['a quantity above 999', incrementQuantity, 'quantityTooLarge'],
    ['a note of 501 characters', setNote('a'.repeat(501)), 'noteTooLong'],
    [
      'an empty color name',
      createCustomColor(buildCustomColor('id', { name: ' ' })),
      'invalidRecord',
    ],
    ['an unknown theme', changeSettings({ theme: 'sepia' }), 'invalidRecord'],
    [
      'an import with duplicates',
      importBackup({ backup: duplicateBackup, mode: 'replace' }),
      'invalidRecord',
    ],
  ])('%s is refused and changes nothing', async (_, action, reason) => {
    const app = await launchWithPaint({ quantity: 999 });
    const initialState = app.getState();
    expect(await app.commit(action)).toEqual({ status: 'refused', reason });
    expect(app.getState()).toBe(initialState);
  });

  test('note length counts characters, not code units', async () => {
    const app = await launchWithPaint();
    expect((await app.commit(setNote('𠮷'.repeat(500)))).status).toBe('saved');
  });

  test('a merged note above the limit can be shortened', async () => {
    const app = await launchWithPaint({ note: 'a'.repeat(900) });
    expect((await app.commit(setNote('a'.repeat(800)))).status).toBe('saved');
  });

  test.each([
    ['one-byte', 'a', { status: 'saved' }],
    ['three-byte', '塗', { status: 'refused', reason: 'valueTooLarge' }],
  ])(
    'the size limit counts bytes: 650,000 %s characters',
    async (_, character, expectedResult) => {
      const ownedPaints = buildRecords(1300, id =>
        buildOwnedPaint(id, { note: character.repeat(500) }),
      );
      const app = await launchStore({
        ownedPaints,
        purchase: PREMIUM_PURCHASE,
      });
      expect(await app.commit(addOwnedPaints(['white']))).toMatchObject(
        expectedResult,
      );
    },
  );
});
