import { screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../dev/sampleData/paintIds';
import { getBarcode, renderScanner } from '../support/renderScanner';

const { XF60 } = PAINT_IDS;

test('acceptance check 8: scanning a paint with quantity 1 makes the quantity 2', async () => {
  const { emitFrame, readQuantities } = await renderScanner({
    state: { ownedPaints: [createOwnedPaint(XF60, { quantity: 1 })] },
  });

  await emitFrame(getBarcode(XF60));

  expect(screen.getByText('Added · you now have 2')).toBeOnTheScreen();
  expect(await readQuantities()).toEqual({ [XF60]: 2 });
});
