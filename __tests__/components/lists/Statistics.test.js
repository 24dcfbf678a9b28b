import { screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { renderApp } from '../../support/renderApp';

const { C2, C3, C5, XF1 } = PAINT_IDS;
const OWNED_PAINTS = [
  createOwnedPaint(C2, { quantity: 3 }),
  createOwnedPaint(C3),
  createOwnedPaint(XF1),
  createOwnedPaint(C5, { quantity: 0 }),
];

async function renderStatistics({
  ownedPaints = OWNED_PAINTS,
  isPremium = false,
} = {}) {
  const app = await renderApp({
    state: { ownedPaints },
    isPremium,
    tab: 'Lists',
  });
  await app.press('Statistics', 'radio');
  return app;
}

test('totals the paints in stock', async () => {
  await renderStatistics();

  expect(screen.getByLabelText('3 paints')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 bottles')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 makers')).toBeOnTheScreen();
});

test('the empty state leads to My Paints', async () => {
  const { press } = await renderStatistics({ ownedPaints: [] });

  await press('Go to My Paints');

  expect(screen.getByRole('tab', { name: 'My Paints' })).toBeSelected();
});

test('a free user sees the maker breakdown only', async () => {
  await renderStatistics();

  expect(
    screen
      .getAllByLabelText(/: \d+ paints?$/)
      .map(element => element.props['aria-label']),
  ).toEqual(['GSI Creos: 2 paints', 'Tamiya: 1 paint']);
});

test('the locked breakdowns open the Paywall for statistics', async () => {
  const { press } = await renderStatistics();

  await press('Unlock with Premium');

  expect(
    await screen.findByText('The free version shows statistics by maker only.'),
  ).toBeOnTheScreen();
});

test('a premium user also sees color families and categories', async () => {
  await renderStatistics({ isPremium: true });

  expect(screen.getByLabelText('Black: 2 paints')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bottle color: 3 paints')).toBeOnTheScreen();
});

test('a breakdown keeps its values when it changes from bars to a donut', async () => {
  const { press } = await renderStatistics();

  await press('Show Maker as a donut');

  expect(
    screen.getByRole('button', { name: 'Show Maker as bars' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('GSI Creos: 2 paints')).toBeOnTheScreen();
});

test('counts a paint that is not in the catalog as Unknown', async () => {
  await renderStatistics({ ownedPaints: [createOwnedPaint('removed/paint')] });

  expect(screen.getByLabelText('Unknown: 1 paint')).toBeOnTheScreen();
});
