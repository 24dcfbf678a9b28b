import { fireEvent, screen } from '@testing-library/react-native';
import {
  createOwnedPaint,
  createShoppingItem,
  listPaintIds,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { advanceTime, renderApp } from '../../support/renderApp';

const { C3, C5, C6 } = PAINT_IDS;

function renderShoppingList(shoppingItems, { state, ...options } = {}) {
  return renderApp({
    state: { shoppingItems, ...state },
    tab: 'Lists',
    ...options,
  });
}

describe('display', () => {
  test.each([
    [false, '2 of 10 items'],
    [true, '2 items'],
  ])(
    'with isPremium %s, the count reads "%s"',
    async (isPremium, expectedText) => {
      await renderShoppingList(
        [C3, C5].map(id => createShoppingItem(id)),
        { isPremium },
      );

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test.each([
    ['mix', 'From Mix'],
    ['search', 'From Search'],
  ])('labels the source %s', async (source, expectedText) => {
    await renderShoppingList([createShoppingItem(C3, { source })]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('renders only part of a list of 2,500 items', async () => {
    await renderShoppingList(
      listPaintIds(2500).map(id => createShoppingItem(id)),
      { isPremium: true },
    );

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(40);
  });

  test('a row opens Paint Detail', async () => {
    const { press } = await renderShoppingList([createShoppingItem(C3)]);

    await press(/^C3 Red/);

    expect(
      await screen.findByText('Closest in other ranges'),
    ).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('adds a paint from the picker with the source manual', async () => {
    const { press, user, readStoredState } = await renderShoppingList([]);

    await press('Add paints');
    await user.paste(await screen.findByLabelText('Code or name'), 'C3 red');
    await press(/^C3 Red/, 'checkbox');
    await press('Add 1 paint');

    expect((await readStoredState()).shoppingItems).toMatchObject([
      { catalogId: C3, source: 'manual' },
    ]);
  });

  test('the checkbox survives a restart', async () => {
    const { press, restartApp, openTab } = await renderShoppingList([
      createShoppingItem(C3),
    ]);

    await press('In the basket: C3 Red', 'checkbox');
    await restartApp();
    await openTab('Lists');

    expect(
      screen.getByRole('checkbox', { name: 'In the basket: C3 Red' }),
    ).toBeChecked();
  });

  test('the stepper changes the quantity', async () => {
    const { press } = await renderShoppingList([createShoppingItem(C3)]);

    await press('Quantity 1, options for C3 Red');
    await press('Increase C3 Red');

    expect(await screen.findByText('×2')).toBeOnTheScreen();
  });

  test('a screen reader can delete a row', async () => {
    await renderShoppingList([createShoppingItem(C3)]);

    fireEvent(
      screen.getByRole('button', { name: /^C3 Red/ }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'delete' } },
    );
    await advanceTime(0);

    expect(screen.getByText('Nothing to buy yet')).toBeOnTheScreen();
  });

  test('Undo restores a deleted item', async () => {
    const item = createShoppingItem(C3, { quantity: 4, source: 'mix' });
    const { press, readStoredState } = await renderShoppingList([item]);

    await press('Quantity 4, options for C3 Red');
    await press('Delete C3 Red');
    await press('Undo');

    expect((await readStoredState()).shoppingItems).toEqual([item]);
  });

  test('an item whose paint is unknown can be deleted', async () => {
    const { press, readStoredState } = await renderShoppingList([
      createShoppingItem('removed/paint'),
    ]);

    await press('Quantity 1, options for Unknown paint');
    await press('Delete Unknown paint');

    expect((await readStoredState()).shoppingItems).toEqual([]);
  });
});

describe('Mark bought', () => {
  const items = [
    createShoppingItem(C3, { checked: true, quantity: 2 }),
    createShoppingItem(C5),
    createShoppingItem(C6, { checked: true }),
  ];

  test('moves only the checked items, adding to owned quantities', async () => {
    const { press, readStoredState } = await renderShoppingList(items, {
      state: { ownedPaints: [createOwnedPaint(C3)] },
    });

    await press('Mark 2 bought');

    expect(await readStoredState()).toMatchObject({
      shoppingItems: [{ catalogId: C5 }],
      ownedPaints: [
        { catalogId: C3, quantity: 3 },
        { catalogId: C6, quantity: 1 },
      ],
    });
  });

  test('can be undone', async () => {
    const { press, readStoredState } = await renderShoppingList(items);

    await press('Mark 2 bought');
    await press('Undo');

    expect(await readStoredState()).toMatchObject({
      shoppingItems: items,
      ownedPaints: [],
    });
  });

  test('opens the Paywall and moves nothing when it would cross the free limit', async () => {
    const ownedPaints = listPaintIds(40)
      .filter(id => id !== C3 && id !== C6)
      .slice(0, 29)
      .map(id => createOwnedPaint(id));
    const { press, readStoredState } = await renderShoppingList(items, {
      state: { ownedPaints },
    });

    await press('Mark 2 bought');

    expect(await screen.findByText('Tintbench Premium')).toBeOnTheScreen();
    expect(await readStoredState()).toMatchObject({
      shoppingItems: items,
      ownedPaints,
    });
  });
});

describe('sharing', () => {
  const items = [
    createShoppingItem(C5),
    createShoppingItem(C3, { quantity: 2, checked: true }),
  ];

  test('shares the list in display order', async () => {
    const { press, services } = await renderShoppingList(items);

    await press('Share shopping list');

    expect(services.files.sharedTexts).toEqual([
      'Paint shopping list\n[x] 2 × C3 Red (Mr. Color · Lacquer)\n[ ] 1 × C5 Blue (Mr. Color · Lacquer)',
    ]);
  });

  test('reports a failure', async () => {
    const { press } = await renderShoppingList(items, {
      failures: ['shareFailed'],
    });

    await press('Share shopping list');

    expect(
      await screen.findByText('Could not open sharing. Try again.'),
    ).toBeOnTheScreen();
  });
});
