import { screen } from '@testing-library/react-native';
import { createShoppingItem } from '../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../dev/sampleData/paintIds';
import { renderApp } from '../support/renderApp';

test('acceptance check 10: a shopping item marked bought leaves the list and appears in My Paints', async () => {
  const { press, openTab } = await renderApp({
    state: {
      shoppingItems: [createShoppingItem(PAINT_IDS.C3, { quantity: 2 })],
    },
    tab: 'Lists',
  });

  await press('Quantity 2, options for C3 Red');
  await press('Mark bought');
  expect(await screen.findByText('Nothing to buy yet')).toBeOnTheScreen();

  await openTab('My Paints');
  expect(
    await screen.findByLabelText('bottles of C3 Red: 2'),
  ).toBeOnTheScreen();
});
