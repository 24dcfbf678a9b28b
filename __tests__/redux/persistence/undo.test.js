import {
  deleteCustomColor,
  updateCustomColor,
} from '../../../src/redux/customColorsSlice';
import {
  addOwnedPaints,
  changeOwnedQuantity,
  deleteOwnedPaint,
  setOwnedNote,
} from '../../../src/redux/ownedPaintsSlice';
import {
  addPaintWithBarcode,
  createUserPaint,
  deleteUserPaint,
  importBackup,
  markItemsBought,
} from '../../../src/redux/sharedActions';
import {
  addShoppingItems,
  deleteShoppingItem,
} from '../../../src/redux/shoppingItemsSlice';
import {
  buildCustomColor,
  buildOwnedPaint,
  buildShoppingItem,
  buildUserPaint,
} from '../../support/buildRecords';
import { launchStore } from '../../support/launchStore';

const INITIAL_STATE = {
  ownedPaints: [
    buildOwnedPaint('white', { quantity: 2, note: 'Top shelf' }),
    buildOwnedPaint('user/green'),
    buildOwnedPaint('black'),
  ],
  shoppingItems: [
    buildShoppingItem('white', { quantity: 3 }),
    buildShoppingItem('red'),
  ],
  customColors: [buildCustomColor('first'), buildCustomColor('second')],
  userPaints: [buildUserPaint('user/green')],
  barcodeLinks: [{ barcode: '00000000', catalogId: 'user/green' }],
};

/** Commits action and then laterActions, undoes action, and returns the state. */
async function commitAndUndo(action, ...laterActions) {
  const app = await launchStore(INITIAL_STATE);
  const { undoAction } = await app.commit(action);
  await Promise.all(laterActions.map(app.commit));
  await app.commit(undoAction);
  return app.getState();
}

const findOwnedPaint = (state, catalogId) =>
  state.ownedPaints.find(record => record.catalogId === catalogId);
const changeColor = changes => updateCustomColor({ id: 'first', changes });

test.each([
  ['adding paints', addOwnedPaints(['white', 'blue'])],
  ['deleting a paint', deleteOwnedPaint('white')],
  ['editing a note', setOwnedNote({ catalogId: 'white', note: '' })],
  [
    'adding shopping items',
    addShoppingItems({ catalogIds: ['red', 'blue'], source: 'mix' }),
  ],
  ['deleting a shopping item', deleteShoppingItem('white')],
  ['marking items bought', markItemsBought(['white', 'red'])],
  ['renaming a color', changeColor({ name: 'Deck' })],
  ['deleting a color', deleteCustomColor('first')],
  ['deleting a user paint', deleteUserPaint('user/green')],
  [
    'linking a new barcode',
    addPaintWithBarcode({ barcode: '11111115', catalogId: 'blue' }),
  ],
  [
    'linking a barcode again',
    addPaintWithBarcode({ barcode: '00000000', catalogId: 'blue' }),
  ],
])('undo of %s restores the records and their order', async (_, action) => {
  expect(await commitAndUndo(action)).toMatchObject(INITIAL_STATE);
});

test('undo of an increment keeps a later increment', async () => {
  const state = await commitAndUndo(
    addOwnedPaints(['white']),
    changeOwnedQuantity({ catalogId: 'white', delta: 5 }),
  );
  expect(findOwnedPaint(state, 'white').quantity).toBe(7);
});

test('undo of a new paint keeps a bottle that was added later', async () => {
  const state = await commitAndUndo(
    addOwnedPaints(['blue']),
    addOwnedPaints(['blue']),
  );
  expect(findOwnedPaint(state, 'blue').quantity).toBe(1);
});

test('undo of a new paint keeps a note that was written later', async () => {
  const state = await commitAndUndo(
    addOwnedPaints(['blue']),
    setOwnedNote({ catalogId: 'blue', note: 'Thin 1:1' }),
  );
  expect(findOwnedPaint(state, 'blue')).toMatchObject({
    quantity: 0,
    note: 'Thin 1:1',
  });
});

test('undo of an increment does not restore a paint that was deleted later', async () => {
  const state = await commitAndUndo(
    addOwnedPaints(['white']),
    deleteOwnedPaint('white'),
  );
  expect(findOwnedPaint(state, 'white')).toBeUndefined();
});

test('undo of a deletion combines the record with one that was added later', async () => {
  const state = await commitAndUndo(
    deleteOwnedPaint('white'),
    addOwnedPaints(['white']),
    setOwnedNote({ catalogId: 'white', note: 'New bottle' }),
  );
  expect(findOwnedPaint(state, 'white')).toMatchObject({
    quantity: 3,
    note: 'Top shelf\nNew bottle',
  });
});

test('undo of a deletion does not double a record that an import restored', async () => {
  const state = await commitAndUndo(
    deleteOwnedPaint('white'),
    importBackup({ backup: INITIAL_STATE, mode: 'merge' }),
  );
  expect(findOwnedPaint(state, 'white').quantity).toBe(2);
});

test('undo of a rename keeps a later note', async () => {
  const state = await commitAndUndo(
    changeColor({ name: 'Deck' }),
    changeColor({ note: 'Two coats' }),
  );
  expect(state.customColors[0]).toMatchObject({
    name: 'Hull grey',
    note: 'Two coats',
  });
});

test('undo of a rename keeps a later rename', async () => {
  const state = await commitAndUndo(
    changeColor({ name: 'Deck' }),
    changeColor({ name: 'Funnel' }),
  );
  expect(state.customColors[0].name).toBe('Funnel');
});

test('undo of a new user paint leaves it resolvable', async () => {
  const action = createUserPaint({ fields: buildUserPaint() });
  const state = await commitAndUndo(action);
  expect(state.userPaints[1]).toMatchObject({
    id: action.payload.id,
    isDeleted: true,
  });
});
