import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCustomColorRecord,
  createOwnedPaint,
  createShoppingItem,
  listPaintIds,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { createMixState } from '../../support/mixScreen';
import { advanceTime, renderApp } from '../../support/renderApp';
import { getBarcode, renderScanner } from '../../support/renderScanner';

const { C1, C2, C3 } = PAINT_IDS;
const LIMIT_MESSAGES = {
  ownedPaints: 'The free version holds up to 30 paints.',
  shoppingItems: 'The free version holds up to 10 shopping items.',
  customColors: 'The free version holds up to 5 custom colors.',
};

const otherIds = listPaintIds(100).filter(id => ![C1, C2, C3].includes(id));
const createOwnedPaints = count =>
  otherIds.slice(0, count).map(id => createOwnedPaint(id));
const createColors = count =>
  Array.from({ length: count }, (_, index) =>
    createCustomColorRecord(`Grey ${index}`, { [C1]: 50, [C2]: 50 }),
  );
const FULL_STATE = {
  ownedPaints: createOwnedPaints(30),
  shoppingItems: otherIds.slice(0, 10).map(id => createShoppingItem(id)),
  customColors: createColors(5),
  mix: createMixState({ [C1]: 50, [C2]: 50 }),
};

const fillField = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** Each step is a button name, the arguments of press, or a function. */
async function runPath(tab, steps, state) {
  const app = await renderApp({ tab, state: { ...FULL_STATE, ...state } });
  for (const step of steps) {
    await (typeof step === 'function' ? step() : app.press(...[step].flat()));
  }
  return app;
}

async function buyPremium({ press }) {
  await press('Unlock for $4.99');
  await advanceTime(1000);
}

const selectC1 = [
  () => fillField('Code or name', 'C1'),
  [/^C1 White/, 'checkbox'],
];
const openC1Details = [
  () => fillField('Code or name', 'C1'),
  'Details of C1 White',
];

describe('a path that would cross a limit adds nothing, and completes after a purchase', () => {
  test.each([
    [
      'multi-select',
      'ownedPaints',
      [29, 31],
      () =>
        runPath(
          'My Paints',
          [
            'Add paints',
            ...selectC1,
            () => fillField('Code or name', 'C2'),
            [/^C2 Black/, 'checkbox'],
            'Add 2 paints',
          ],
          { ownedPaints: createOwnedPaints(29) },
        ),
    ],
    [
      'the scanner',
      'ownedPaints',
      [30, 31],
      async () => {
        const app = await renderScanner({ state: FULL_STATE });
        await app.emitFrame(getBarcode(C1));
        return app;
      },
    ],
    [
      'a user paint',
      'ownedPaints',
      [30, 31],
      () =>
        runPath(
          'Lists',
          [
            'Add paints',
            () => fillField('Code or name', 'ALC-101'),
            'Create a paint outside the catalog',
            () => fillField('Name', 'Aluminum'),
            () => fillField('Color', 'C0C2C4'),
            'Add to My Paints',
          ],
          { shoppingItems: [] },
        ),
    ],
    [
      'the stepper in Paint Detail',
      'ownedPaints',
      [30, 31],
      () =>
        runPath(
          'Lists',
          ['Add paints', ...openC1Details, 'Increase Bottles owned'],
          { shoppingItems: [] },
        ),
    ],
    [
      'Mark bought',
      'ownedPaints',
      [30, 31],
      () =>
        runPath('Lists', ['Mark 1 bought'], {
          shoppingItems: [createShoppingItem(C3, { checked: true })],
        }),
    ],
    [
      'the shopping list picker',
      'shoppingItems',
      [10, 11],
      () => runPath('Lists', [/^Add/, ...selectC1, 'Add 1 paint']),
    ],
    [
      'Add to list in Paint Detail',
      'shoppingItems',
      [10, 11],
      () => runPath('Lists', [/^Add/, ...openC1Details, 'Add to list']),
    ],
    [
      'Add missing',
      'shoppingItems',
      [10, 12],
      () => runPath('Mix', ['Add missing to shopping list']),
    ],
    [
      'Save',
      'customColors',
      [5, 6],
      () => runPath('Mix', ['Save as custom color', 'Save']),
    ],
    [
      'Undo',
      'customColors',
      [5, 6],
      () =>
        runPath(
          'Lists',
          [['Custom colors', 'radio'], /^Grey 0/, 'Delete color', 'Undo'],
          { customColors: createColors(6) },
        ),
    ],
  ])(
    '%s',
    async (
      title,
      limitName,
      [countAtPaywall, countAfterPurchase],
      reachLimit,
    ) => {
      const app = await reachLimit();
      expect(
        await screen.findByText(LIMIT_MESSAGES[limitName]),
      ).toBeOnTheScreen();
      expect((await app.readStoredState())[limitName]).toHaveLength(
        countAtPaywall,
      );

      await buyPremium(app);

      expect((await app.readStoredState())[limitName]).toHaveLength(
        countAfterPurchase,
      );
    },
  );
});

test('Add in My Paints opens the picker after a purchase', async () => {
  const app = await runPath('My Paints', ['Add paints']);

  await buyPremium(app);

  expect(
    screen.getByRole('button', { name: 'Select paints to add' }),
  ).toBeOnTheScreen();
});

test('four-paint search is selected after a purchase', async () => {
  const app = await runPath('Search', [
    ['Up to 4 paints, needs Premium', 'radio'],
  ]);
  expect(
    screen.getByText('The free version finds recipes of up to 3 paints.'),
  ).toBeOnTheScreen();

  await buyPremium(app);

  expect(screen.getByRole('radio', { name: 'Up to 4 paints' })).toBeChecked();
});

test('the other statistics appear after a purchase', async () => {
  const app = await runPath('Lists', [
    ['Statistics', 'radio'],
    'Unlock with Premium',
  ]);
  expect(
    screen.getByText('The free version shows statistics by maker only.'),
  ).toBeOnTheScreen();

  await buyPremium(app);

  expect(
    screen.getByRole('heading', { name: 'Color family' }),
  ).toBeOnTheScreen();
});
