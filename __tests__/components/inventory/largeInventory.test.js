import { screen } from '@testing-library/react-native';
import { listPaintIds } from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { listRowCodes, renderInventory } from '../../support/renderInventory';

function renderLargeInventory() {
  return renderInventory(
    Object.fromEntries(listPaintIds(2500).map(id => [id, 1])),
    { isPremium: true },
  );
}

test('with 2,500 paints, only the rows near the viewport are mounted', async () => {
  await renderLargeInventory();
  expect(screen.getByText('2,500 paints · 2,500 bottles')).toBeOnTheScreen();
  expect(listRowCodes()).toContain('C1');
  expect(listRowCodes().length).toBeLessThan(40);
});

test('with 2,500 paints, a stepper tap re-renders one row', async () => {
  const { press, services } = await renderLargeInventory();
  // Each render of a row looks up its paint in the catalog service.
  const getPaint = jest.spyOn(services.catalog, 'getPaint');

  await press('Increase bottles of C2 Black');

  expect(getPaint.mock.calls).toEqual([[PAINT_IDS.C2]]);
});
