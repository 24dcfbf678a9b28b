import { screen } from '@testing-library/react-native';
import {
  createOwnedPaint,
  listPaintIds,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { advanceTime } from '../../support/renderApp';
import { getBarcode, renderScanner } from '../../support/renderScanner';

const { XF60 } = PAINT_IDS;
const BARCODE = getBarcode(XF60);

async function scanPastFreeLimit() {
  const paintIds = listPaintIds(31)
    .filter(id => id !== XF60)
    .slice(0, 30);
  const scanner = await renderScanner({
    state: { ownedPaints: paintIds.map(id => createOwnedPaint(id)) },
  });
  await scanner.emitFrame(BARCODE);
  await advanceTime(20_000);
  return scanner;
}

describe('at the free limit', () => {
  test('opens the Paywall and adds nothing', async () => {
    const { readQuantities } = await scanPastFreeLimit();

    expect(screen.getByText('Tintbench Premium')).toBeOnTheScreen();
    expect((await readQuantities())[XF60]).toBeUndefined();
  });

  test('stops the camera behind the Paywall', async () => {
    const { getCameraProps } = await scanPastFreeLimit();

    expect(getCameraProps().isActive).toBe(false);
  });

  test('does not reopen a dismissed Paywall for the bottle that is still in the frame', async () => {
    const { emitFrame, press } = await scanPastFreeLimit();
    await press('Close');
    await advanceTime(2500);

    await emitFrame(BARCODE);

    expect(screen.getByText('Not added')).toBeOnTheScreen();
    expect(screen.queryByText('Tintbench Premium')).toBeNull();
  });

  test('adds the bottle once after a purchase', async () => {
    const { emitFrame, press, readQuantities } = await scanPastFreeLimit();
    await press(/^Unlock/);
    await advanceTime(3000);
    await screen.findByText('Added · you now have 1');

    await emitFrame(BARCODE);

    expect((await readQuantities())[XF60]).toBe(1);
  });
});

test('adds the bottle once when a failed write is retried', async () => {
  const { emitFrame, failures, press, readQuantities } = await renderScanner();
  failures.add('writeError');
  await emitFrame(BARCODE);
  await advanceTime(20_000);
  await emitFrame(BARCODE);
  failures.delete('writeError');

  await press('Retry');
  await emitFrame(BARCODE);

  expect(await readQuantities()).toEqual({ [XF60]: 1 });
});
