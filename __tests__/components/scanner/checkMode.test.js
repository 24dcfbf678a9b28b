import { screen } from '@testing-library/react-native';
import {
  createOwnedPaint,
  createShoppingItem,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { getBarcode, renderScanner } from '../../support/renderScanner';

const { C1, C2, XF2, XF60 } = PAINT_IDS;
const STATE = {
  ownedPaints: [
    createOwnedPaint(C1, { quantity: 3 }),
    createOwnedPaint(C2, { quantity: 0 }),
  ],
  shoppingItems: [createShoppingItem(C2, { quantity: 2 })],
};

async function renderCheckMode() {
  const scanner = await renderScanner({ state: STATE });
  await scanner.press('Check only', 'radio');
  return scanner;
}

test.each([
  [C1, 'You have 3 bottles', 'Not on your shopping list'],
  [C2, 'You have run out of this paint', '2 on your shopping list'],
  [XF60, 'You don’t have this paint', 'Not on your shopping list'],
])(
  'describes %s as "%s" and "%s"',
  async (catalogId, ownership, shoppingStatus) => {
    const { emitFrame } = await renderCheckMode();

    await emitFrame(getBarcode(catalogId));

    expect(screen.getByText(ownership)).toBeOnTheScreen();
    expect(screen.getByText(shoppingStatus)).toBeOnTheScreen();
  },
);

test('changes no record', async () => {
  const { emitFrame, readStoredState } = await renderCheckMode();

  await emitFrame(getBarcode(C1));
  await emitFrame(getBarcode(XF60));

  expect(await readStoredState()).toMatchObject(STATE);
});

test('switching to Add does not add the bottle that is still in the frame', async () => {
  const { emitFrame, press, readStoredState } = await renderCheckMode();
  await emitFrame(getBarcode(XF60));

  await press('Add', 'radio');
  await emitFrame(getBarcode(XF60));

  expect(await readStoredState()).toMatchObject(STATE);
});

test('reopens in Check only', async () => {
  const { press } = await renderCheckMode();

  await press('Done');
  await press('Scan a barcode');

  expect(
    await screen.findByRole('radio', { name: 'Check only' }),
  ).toBeChecked();
});

test('adds a missing paint to the shopping list on request', async () => {
  const { emitFrame, press } = await renderCheckMode();
  await emitFrame(getBarcode(XF60));

  await press('Add to list');

  expect(screen.getByText('1 on your shopping list')).toBeOnTheScreen();
});

test.each([
  ['owned', C1],
  ['listed', C2],
])('does not offer Add to list for a paint that is %s', async (_, id) => {
  const { emitFrame } = await renderCheckMode();

  await emitFrame(getBarcode(id));

  expect(screen.queryByText('Add to list')).not.toBeOnTheScreen();
});

test('names the closest owned paint', async () => {
  const { emitFrame } = await renderCheckMode();

  await emitFrame(getBarcode(XF2));

  expect(screen.getByText(/^Closest you own: C1 White/)).toBeOnTheScreen();
});

test('names no owned paint of a different color', async () => {
  const { emitFrame } = await renderCheckMode();

  await emitFrame(getBarcode(XF60));

  expect(screen.queryByText(/^Closest you own/)).not.toBeOnTheScreen();
});
