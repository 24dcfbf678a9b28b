import { screen } from '@testing-library/react-native';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { advanceTime } from '../../support/renderApp';
import { renderScanner, UNKNOWN_BARCODE } from '../../support/renderScanner';

const { C39 } = PAINT_IDS;

async function searchPicker({ user }, query) {
  await user.paste(await screen.findByLabelText('Code or name'), query);
  await advanceTime(5000);
}

async function pickC39(scanner) {
  await searchPicker(scanner, 'C39');
  await scanner.press(/^C39 /);
  await advanceTime(0);
}

async function addUnknownBarcodeManually() {
  const scanner = await renderScanner();
  await scanner.emitFrame(UNKNOWN_BARCODE);
  await scanner.press('Add manually');
  await pickC39(scanner);
  return scanner;
}

test('says that the product is not recognized', async () => {
  const { emitFrame } = await renderScanner();

  await emitFrame(UNKNOWN_BARCODE);

  expect(screen.getByText('Product not recognized')).toBeOnTheScreen();
});

test('a manual add is not counted again when the camera restarts', async () => {
  const { emitFrame, readQuantities } = await addUnknownBarcodeManually();
  await advanceTime(2000);

  await emitFrame(UNKNOWN_BARCODE);

  expect(await readQuantities()).toEqual({ [C39]: 1 });
  expect(
    screen.getByRole('button', { name: 'Done · 1 scanned' }),
  ).toBeOnTheScreen();
});

test('a manual add remembers the barcode for the next bottle', async () => {
  const { emitFrame, readQuantities } = await addUnknownBarcodeManually();
  await advanceTime(5000);

  await emitFrame(UNKNOWN_BARCODE);

  expect(await readQuantities()).toEqual({ [C39]: 2 });
});

test('Undo after a manual add forgets the barcode', async () => {
  const { press, readStoredState } = await addUnknownBarcodeManually();

  await press('Undo');

  expect(await readStoredState()).toMatchObject({
    ownedPaints: [],
    barcodeLinks: [],
  });
});

test('a paint created for the barcode is shown as added', async () => {
  const scanner = await renderScanner();
  await scanner.emitFrame(UNKNOWN_BARCODE);
  await scanner.press('Add manually');
  await searchPicker(scanner, 'qqqq');
  await scanner.press('Create a paint outside the catalog');
  await scanner.user.paste(await screen.findByLabelText('Name'), 'Hull red');
  await scanner.user.paste(screen.getByLabelText('Color'), '5A2A20');

  await scanner.press('Add to My Paints');

  expect(await screen.findByText('Added · you now have 1')).toBeOnTheScreen();
});

test('Check only looks the paint up without adding or linking it', async () => {
  const scanner = await renderScanner();
  await scanner.press('Check only', 'radio');
  await scanner.emitFrame(UNKNOWN_BARCODE);
  await scanner.press('Look up by name');

  await pickC39(scanner);

  expect(screen.getByText('You don’t have this paint')).toBeOnTheScreen();
  expect((await scanner.readStoredState()).barcodeLinks ?? []).toEqual([]);
});
