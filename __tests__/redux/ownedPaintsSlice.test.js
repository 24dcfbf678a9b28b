import {
  addOwnedPaints,
  changeOwnedQuantity,
  selectOwnedPaint,
  selectOwnedPaintIds,
} from '../../src/redux/ownedPaintsSlice';
import { buildOwnedPaint } from '../support/buildRecords';
import { launchStore } from '../support/launchStore';

const changeWhiteQuantity = delta =>
  changeOwnedQuantity({ catalogId: 'white', delta });
const launchWithPaints = () =>
  launchStore({
    ownedPaints: [buildOwnedPaint('white'), buildOwnedPaint('black')],
  });

test('a new record has a version 4 UUID', async () => {
  const app = await launchStore();
  await app.commit(addOwnedPaints(['white']));
  expect(selectOwnedPaint(app.getState(), 'white').id).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

test('the quantity stops at 0 and the record remains', async () => {
  const app = await launchWithPaints();
  await app.commit(changeWhiteQuantity(-5));
  expect(selectOwnedPaint(app.getState(), 'white').quantity).toBe(0);
});

test('selectOwnedPaintIds omits a paint at quantity 0', async () => {
  const app = await launchWithPaints();
  await app.commit(changeWhiteQuantity(-1));
  expect(selectOwnedPaintIds(app.getState())).toEqual(new Set(['black']));
});

test('selectOwnedPaintIds keeps its identity while its members are unchanged', async () => {
  const app = await launchWithPaints();
  const initialIds = selectOwnedPaintIds(app.getState());
  await app.commit(changeWhiteQuantity(1));
  expect(selectOwnedPaintIds(app.getState())).toBe(initialIds);
});
