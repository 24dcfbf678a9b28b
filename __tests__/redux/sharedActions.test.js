import { setInventoryLayout } from '../../src/redux/inventoryViewSlice';
import {
  addPaintWithBarcode,
  createUserPaint,
  deleteAllData,
  deleteUserPaint,
  markItemsBought,
} from '../../src/redux/sharedActions';
import {
  buildCustomColor,
  buildOwnedPaint,
  buildShoppingItem,
  buildUserPaint,
  PREMIUM_PURCHASE,
} from '../support/buildRecords';
import { launchStore } from '../support/launchStore';

const USER_PAINT_ID = 'user/green';
const INITIAL_STATE = {
  ownedPaints: [buildOwnedPaint('white'), buildOwnedPaint(USER_PAINT_ID)],
  shoppingItems: [
    buildShoppingItem('white', { quantity: 3 }),
    buildShoppingItem(USER_PAINT_ID),
  ],
  customColors: [
    buildCustomColor('color', {
      components: [
        { catalogId: USER_PAINT_ID, percent: 50 },
        { catalogId: 'white', percent: 50 },
      ],
    }),
  ],
  userPaints: [buildUserPaint(USER_PAINT_ID)],
  barcodeLinks: [{ barcode: '00000000', catalogId: USER_PAINT_ID }],
  purchase: PREMIUM_PURCHASE,
};

async function commitAll(...actions) {
  const app = await launchStore(INITIAL_STATE);
  await Promise.all(actions.map(app.commit));
  return app.getState();
}

beforeEach(() => jest.useFakeTimers());

test('markItemsBought moves an item with its quantity', async () => {
  expect(await commitAll(markItemsBought(['white']))).toMatchObject({
    ownedPaints: [{ catalogId: 'white', quantity: 4 }, {}],
    shoppingItems: [{ catalogId: USER_PAINT_ID }],
  });
});

test('marking an item bought twice adds its bottles once', async () => {
  const state = await commitAll(
    markItemsBought(['white']),
    markItemsBought(['white']),
  );
  expect(state.ownedPaints[0].quantity).toBe(4);
});

test('createUserPaint adds the paint, one bottle and its barcode', async () => {
  const action = createUserPaint({
    fields: { name: 'Rust', hex: '#80401A' },
    barcode: '11111115',
  });
  const { id } = action.payload;
  expect(await commitAll(action)).toMatchObject({
    userPaints: [{}, { id, name: 'Rust', isDeleted: false }],
    ownedPaints: [{}, {}, { catalogId: id, quantity: 1 }],
    barcodeLinks: [{}, { barcode: '11111115', catalogId: id }],
  });
});

test('addPaintWithBarcode replaces an earlier link of the barcode', async () => {
  const state = await commitAll(
    addPaintWithBarcode({ barcode: '00000000', catalogId: 'white' }),
  );
  expect(state.barcodeLinks).toEqual([
    { barcode: '00000000', catalogId: 'white' },
  ]);
});

test('deleteUserPaint removes its bottles and barcodes', async () => {
  expect(await commitAll(deleteUserPaint(USER_PAINT_ID))).toMatchObject({
    ownedPaints: [{ catalogId: 'white' }],
    barcodeLinks: [],
  });
});

test('deleteUserPaint keeps the paint resolvable for colors and shopping items', async () => {
  expect(await commitAll(deleteUserPaint(USER_PAINT_ID))).toMatchObject({
    userPaints: [{ id: USER_PAINT_ID, hex: '#5A7040', isDeleted: true }],
    customColors: INITIAL_STATE.customColors,
    shoppingItems: INITIAL_STATE.shoppingItems,
  });
});

test('buying a deleted user paint restores it', async () => {
  const state = await commitAll(
    deleteUserPaint(USER_PAINT_ID),
    markItemsBought([USER_PAINT_ID]),
  );
  expect(state.userPaints[0].isDeleted).toBe(false);
});

test('deleteAllData deletes every record and keeps premium', async () => {
  expect(await commitAll(deleteAllData())).toMatchObject({
    ownedPaints: [],
    shoppingItems: [],
    customColors: [],
    userPaints: [],
    barcodeLinks: [],
    purchase: PREMIUM_PURCHASE,
  });
});

test('deleteAllData resets the interface state', async () => {
  const app = await launchStore();
  app.dispatch(setInventoryLayout('grid'));
  await app.commit(deleteAllData());
  expect(app.getState().inventoryView.layout).toBe('list');
});

test('deleteAllData erases the copies that recovery kept', async () => {
  const copyKey = 'unreadable/2027-01-09T12:30:00.000Z/v1/ownedPaints';
  const app = await launchStore();
  await app.keyValueStore.setItem(copyKey, '[{"note":"Top shelf"');
  await app.commit(deleteAllData());
  expect(await app.keyValueStore.getItem(copyKey)).toBe('');
});
