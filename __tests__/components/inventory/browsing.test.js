import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../support/renderApp';
import { listRowCodes, renderInventory } from '../../support/renderInventory';

const SORTED_BY_QUANTITY = {
  state: {
    inventoryView: {
      layout: 'list',
      listSortKey: 'quantity',
      gridSortKey: 'colorFamily',
    },
  },
};

const lookUp = (user, text) =>
  user.paste(screen.getByLabelText('Code or name'), text);

test('paints are grouped under their maker', async () => {
  await renderInventory({ XF1: 1, C13: 1, C2: 1 });
  expect(listRowCodes()).toEqual(['C2', 'C13', 'XF-1']);
  expect(screen.getByRole('heading', { name: 'Tamiya' })).toBeOnTheScreen();
});

test('premium shows the totals without the limit', async () => {
  await renderInventory({ C1: 3, C2: 0 }, { isPremium: true });
  expect(screen.getByText('2 paints · 3 bottles')).toBeOnTheScreen();
});

test('the chosen sort order survives a restart', async () => {
  const { press, restartApp, openTab } = await renderInventory({
    C1: 1,
    C2: 5,
  });
  await press('Sort by: Maker');
  await press(/^Quantity/, 'radio');
  await restartApp();
  await openTab('My Paints');
  expect(listRowCodes()).toEqual(['C2', 'C1']);
});

test('sorted by quantity, a row stays in position while it is stepped', async () => {
  const { press } = await renderInventory({ C1: 1, C2: 2 }, SORTED_BY_QUANTITY);
  await press('Increase bottles of C1 White');
  await press('Increase bottles of C1 White');
  expect(listRowCodes()).toEqual(['C2', 'C1']);
});

test('sorted by quantity, the order updates on returning to the tab', async () => {
  const { press, openTab } = await renderInventory(
    { C1: 1, C2: 1 },
    SORTED_BY_QUANTITY,
  );
  await press('Increase bottles of C2 Black');
  await openTab('Settings');
  await openTab('My Paints');
  expect(listRowCodes()).toEqual(['C2', 'C1']);
});

test('the grid orders its tiles by hue and speaks their stock', async () => {
  const { press } = await renderInventory({ C5: 0, C3: 2 });
  await press('Show as a grid');
  expect(
    screen
      .getAllByLabelText(/^C\d .*, /)
      .map(tile => tile.props.accessibilityLabel),
  ).toEqual([
    'C3 Red, Mr. Color · Lacquer, 2 bottles',
    'C5 Blue, Mr. Color · Lacquer, Out',
  ]);
});

test('lookup accepts a full-width code, and includes a paint that is out', async () => {
  const { user } = await renderInventory({ XF12: 1, XF1: 0, C1: 1 });
  await lookUp(user, 'ＸＦー１');
  expect(listRowCodes()).toEqual(['XF-1', 'XF-12']);
});

test('a filter narrows the list', async () => {
  const { press } = await renderInventory({ XF1: 1, C1: 1 });
  await press('Filters');
  await press('Tamiya', 'checkbox');
  await press('Show 1 paint');
  await advanceTime(1000);
  expect(listRowCodes()).toEqual(['XF-1']);
});

test('the no-match state leads back to all paints', async () => {
  const { press, user } = await renderInventory({ C1: 1 });
  await lookUp(user, 'XF-85');
  await press('Show all my paints');
  expect(listRowCodes()).toEqual(['C1']);
});

test('a row opens Paint Detail', async () => {
  const { press } = await renderInventory({ C1: 1 });
  await press(/^C1 White/);
  expect(await screen.findByText('Bottles owned')).toBeOnTheScreen();
});

test('Pick from the catalog carries the query into the picker', async () => {
  const { press, user } = await renderInventory({ C1: 1 });
  await lookUp(user, '70950');

  await press('Pick from the catalog');

  expect(
    await screen.findByRole('checkbox', { name: /^70.950 Black/ }),
  ).toBeOnTheScreen();
});
