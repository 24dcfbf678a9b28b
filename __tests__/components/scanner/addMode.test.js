import { screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { advanceTime } from '../../support/renderApp';
import { getBarcode, renderScanner } from '../../support/renderScanner';

const { C1, XF60 } = PAINT_IDS;
const BARCODE = getBarcode(XF60);

test('counts a bottle once while it stays in the frame', async () => {
  const { emitFrame, readQuantities } = await renderScanner();

  for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
    await emitFrame(BARCODE);
    await advanceTime(500);
  }

  expect(await readQuantities()).toEqual({ [XF60]: 1 });
});

test('counts a second bottle of the same paint after the first has left the frame', async () => {
  const { emitFrame, readQuantities } = await renderScanner();
  await emitFrame(BARCODE);
  await advanceTime(2000);

  await emitFrame(BARCODE);

  expect(await readQuantities()).toEqual({ [XF60]: 2 });
});

test('stays open and counts the scans on the Done button', async () => {
  const { emitFrame } = await renderScanner();

  await emitFrame(BARCODE);
  await emitFrame(getBarcode(C1));

  expect(
    screen.getByRole('button', { name: 'Done · 2 scanned' }),
  ).toBeOnTheScreen();
});

test('ignores a barcode with a wrong check digit', async () => {
  const { emitFrame } = await renderScanner();

  await emitFrame('4006381333932');

  expect(screen.getByText('Ready to scan')).toBeOnTheScreen();
});

test('the stepper changes the stored quantity', async () => {
  const { emitFrame, press, readQuantities } = await renderScanner();
  await emitFrame(BARCODE);

  await press('Increase Quantity');

  expect(await readQuantities()).toEqual({ [XF60]: 2 });
});

describe('Undo', () => {
  test('removes a paint that the scan created', async () => {
    const { emitFrame, press, readQuantities } = await renderScanner();
    await emitFrame(BARCODE);

    await press('Undo');

    expect(await readQuantities()).toEqual({});
  });

  test('takes the scan out of the count', async () => {
    const { emitFrame, press } = await renderScanner();
    await emitFrame(getBarcode(C1));
    await emitFrame(BARCODE);

    await press('Undo');

    expect(
      screen.getByRole('button', { name: 'Done · 1 scanned' }),
    ).toBeOnTheScreen();
  });

  test.each(['Increase Quantity', 'Decrease Quantity'])(
    'after %s restores the quantity from before the scan',
    async buttonName => {
      const { emitFrame, press, readQuantities } = await renderScanner({
        state: { ownedPaints: [createOwnedPaint(XF60, { quantity: 2 })] },
      });
      await emitFrame(BARCODE);
      await press(buttonName);

      await press('Undo');

      expect(await readQuantities()).toEqual({ [XF60]: 2 });
    },
  );

  test('stays available when its write fails', async () => {
    const { emitFrame, press, failures } = await renderScanner();
    await emitFrame(BARCODE);
    failures.add('writeError');

    await press('Undo');
    await press('Cancel');

    expect(
      await screen.findByRole('button', { name: 'Undo' }),
    ).toBeOnTheScreen();
  });
});
