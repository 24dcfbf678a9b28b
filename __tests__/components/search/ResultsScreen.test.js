import { screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { searchOptionsSlice } from '../../../src/redux/searchOptionsSlice';
import { renderApp } from '../../support/renderApp';
import { findDisplayedRecipes } from '../../support/searchActions';

const { C1, C2, C5, XF2 } = PAINT_IDS;

async function renderResults({
  ownedIds = [C1, C5],
  options,
  ...appOptions
} = {}) {
  const searchOptions = {
    ...searchOptionsSlice.getInitialState(),
    colorText: '7FA6D0',
    isOwnedOnly: true,
    ...options,
  };
  const app = await renderApp({
    state: {
      searchOptions,
      ownedPaints: ownedIds.map(id => createOwnedPaint(id)),
    },
    tab: 'Search',
    ...appOptions,
  });
  await app.press('Search');
  return app;
}

async function pressFirst({ user }, name) {
  const [button] = await screen.findAllByRole('button', { name });
  await user.press(button);
}

test('Open in Mix loads the recipe', async () => {
  const app = await renderResults();

  await app.press('Open in Mix');

  expect(screen.getByRole('tab', { name: 'Mix' })).toBeSelected();
  expect(screen.getByText('C5 Blue')).toBeOnTheScreen();
});

test('Save stores the recipe with its target', async () => {
  const app = await renderResults();
  await app.press('Save as custom color');

  await app.press('Save');

  expect((await app.readStoredState()).customColors).toMatchObject([
    {
      targetHex: '#7FA6D0',
      components: [{ catalogId: C1 }, { catalogId: C5 }],
    },
  ]);
});

test('Add missing records the search as the source', async () => {
  const app = await renderResults({
    ownedIds: [],
    options: { isOwnedOnly: false, maxPaintCount: 2 },
  });

  await pressFirst(app, 'Add missing to shopping list');

  expect((await app.readStoredState()).shoppingItems).toMatchObject([
    { source: 'search' },
    { source: 'search' },
  ]);
});

test('paints that are far apart get the advice to add color gradually', async () => {
  await renderResults({ ownedIds: [C1, C2], options: { colorText: '808080' } });

  expect(
    await screen.findByText(/Add the strongest color gradually/),
  ).toBeOnTheScreen();
});

test('a standard also lists the paints sold under its number', async () => {
  await renderResults({
    options: { targetKind: 'standard', standardId: 'RLM 76' },
  });

  expect(
    await screen.findByRole('heading', { name: 'Sold as RLM 76' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /C117 RLM 76 Light Blue/ }),
  ).toBeOnTheScreen();
});

test('the empty state says when solvents are the reason', async () => {
  await renderResults({ ownedIds: [C5, XF2] });

  expect(
    await screen.findByText('No combination found; widen paint types.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/No two of these paints share a solvent/),
  ).toBeOnTheScreen();
});

test('the empty state can widen the search to all paints', async () => {
  const { press } = await renderResults({ ownedIds: [] });

  await press('Search all paints');

  expect(await findDisplayedRecipes()).toHaveLength(5);
});

test('a free user gets at most three paints, even with four stored as the option', async () => {
  const searchRecipes = jest.fn(async () => ({
    recipes: [],
    isComplete: true,
  }));

  await renderResults({
    options: { maxPaintCount: 4 },
    services: { searchWorker: { searchRecipes } },
  });

  expect(searchRecipes.mock.calls[0][0].maxPaintCount).toBe(3);
});

test('a running search shows its progress', async () => {
  await renderResults({ failures: ['searchStalled'] });

  expect(
    await screen.findByRole('progressbar', { value: { now: 40 } }),
  ).toBeOnTheScreen();
});

test('Cancel stops a running search', async () => {
  const { press } = await renderResults({ failures: ['searchStalled'] });
  await screen.findByRole('progressbar', { value: { now: 40 } });

  await press('Cancel');

  expect(await screen.findByText('Search stopped')).toBeOnTheScreen();
});

test('results of a search that timed out are labelled', async () => {
  const components = [
    { catalogId: C1, percent: 70 },
    { catalogId: C5, percent: 30 },
  ];
  const recipes = [
    {
      components,
      hex: '#5CB3DF',
      deltaE: 9.1,
      solvent: 'lacquer',
      meanComponentDeltaE: 30,
    },
  ];
  const searchWorker = {
    searchRecipes: async () => ({
      recipes,
      isComplete: false,
      isCancelled: false,
    }),
  };

  await renderResults({ services: { searchWorker } });

  expect(await screen.findByText(/stopped after 8 seconds/)).toBeOnTheScreen();
});

test('Retry repeats a search that failed', async () => {
  const { press, failures } = await renderResults({ failures: ['search'] });
  await screen.findByText('The search could not run');
  failures.delete('search');

  await press('Retry');

  expect(await findDisplayedRecipes()).toHaveLength(1);
});

test('an owned bottle that is already close is shown first', async () => {
  await renderResults({ options: { colorText: '0150A0' } });

  expect(
    await screen.findByRole('heading', { name: 'You own a close match' }),
  ).toBeOnTheScreen();
});

test('an owned close match is shown even when five other bottles are closer', async () => {
  await renderResults({
    ownedIds: [XF2],
    options: { colorText: 'F6F6F6', isOwnedOnly: false },
  });

  expect(
    await screen.findByRole('heading', { name: 'You own a close match' }),
  ).toBeOnTheScreen();
});
