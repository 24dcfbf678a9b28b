import { createCustomColor } from '../../../src/redux/customColorsSlice';
import {
  addOwnedPaints,
  deleteOwnedPaint,
} from '../../../src/redux/ownedPaintsSlice';
import {
  addPaintWithBarcode,
  createUserPaint,
  deleteAllData,
  importBackup,
  markItemsBought,
} from '../../../src/redux/sharedActions';
import { addShoppingItems } from '../../../src/redux/shoppingItemsSlice';
import {
  buildCustomColor,
  buildOwnedPaint,
  buildRecords,
  buildShoppingItem,
  buildUserPaint,
  PREMIUM_PURCHASE,
} from '../../support/buildRecords';
import { launchStore } from '../../support/launchStore';

const STATE_AT_LIMITS = {
  ownedPaints: buildRecords(30, buildOwnedPaint),
  shoppingItems: [
    ...buildRecords(9, buildShoppingItem),
    buildShoppingItem('unowned'),
  ],
  customColors: buildRecords(5, buildCustomColor),
};

const launchWithPaints = paintCount =>
  launchStore({ ownedPaints: buildRecords(paintCount, buildOwnedPaint) });

describe.each([
  ['adding a paint', addOwnedPaints(['new']), 'ownedPaints'],
  [
    'linking a barcode',
    addPaintWithBarcode({ barcode: '00000000', catalogId: 'new' }),
    'ownedPaints',
  ],
  [
    'creating a user paint',
    createUserPaint({ fields: buildUserPaint() }),
    'ownedPaints',
  ],
  ['marking an item bought', markItemsBought(['unowned']), 'ownedPaints'],
  [
    'adding a shopping item',
    addShoppingItems({ catalogIds: ['new'], source: 'mix' }),
    'shoppingItems',
  ],
  ['saving a color', createCustomColor(buildCustomColor()), 'customColors'],
])('%s at the limit', (_, action, limitName) => {
  test('names the limit and changes nothing', async () => {
    const app = await launchStore(STATE_AT_LIMITS);
    const initialState = app.getState();
    expect(await app.commit(action)).toEqual({
      status: 'limitExceeded',
      limitName,
    });
    expect(app.getState()).toBe(initialState);
  });

  test('succeeds with premium', async () => {
    const app = await launchStore({
      ...STATE_AT_LIMITS,
      purchase: PREMIUM_PURCHASE,
    });
    expect((await app.commit(action)).status).toBe('saved');
  });
});

test('a selection that would cross the limit adds nothing', async () => {
  const app = await launchWithPaints(29);
  await app.commit(addOwnedPaints(['first', 'second']));
  expect(app.getState().ownedPaints).toHaveLength(29);
});

test('of two concurrent additions at 29 paints, only the first is saved', async () => {
  const app = await launchWithPaints(29);
  const results = await Promise.all(
    ['first', 'second'].map(id => app.commit(addOwnedPaints([id]))),
  );
  expect(results.map(({ status }) => status)).toEqual([
    'saved',
    'limitExceeded',
  ]);
});

test.each([
  ['raising a quantity', addOwnedPaints(['paint-0'])],
  ['deleting', deleteOwnedPaint('paint-0')],
])('%s is allowed above the limit', async (_, action) => {
  const app = await launchWithPaints(40);
  expect((await app.commit(action)).status).toBe('saved');
});

test('undoing a deletion is checked against the limit', async () => {
  const app = await launchWithPaints(30);
  const { undoAction } = await app.commit(deleteOwnedPaint('paint-0'));
  await app.commit(addOwnedPaints(['new']));
  expect((await app.commit(undoAction)).status).toBe('limitExceeded');
});

test('undoing Delete all data restores records above the limit', async () => {
  const app = await launchWithPaints(40);
  const { undoAction } = await app.commit(deleteAllData());
  await app.commit(undoAction);
  expect(app.getState().ownedPaints).toHaveLength(40);
});

test('an import ignores the limits', async () => {
  const app = await launchStore();
  const backup = {
    ...STATE_AT_LIMITS,
    ownedPaints: buildRecords(40, buildOwnedPaint),
    userPaints: [],
    barcodeLinks: [],
  };
  await app.commit(importBackup({ backup, mode: 'merge' }));
  expect(app.getState().ownedPaints).toHaveLength(40);
});
