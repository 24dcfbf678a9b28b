import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCustomColorRecord,
  createOwnedPaint,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { advanceTime, renderApp } from '../../support/renderApp';

const { C1, C2, XF23, X20A } = PAINT_IDS;

async function openOwnedPaint(catalogId, name, state) {
  const app = await renderApp({
    tab: 'My Paints',
    state: { ownedPaints: [createOwnedPaint(catalogId)], ...state },
  });
  await app.press(name);
  return app;
}

test('shows the fields of the paint', async () => {
  await openOwnedPaint(XF23, /^XF-23/);

  [
    'Maker: Tamiya',
    'Range: Acrylic',
    'Code: XF-23',
    'Type: Acrylic',
    'Solvent: Alcohol acrylic',
    'Finish: Flat',
  ].forEach(label => expect(screen.getByLabelText(label)).toBeOnTheScreen());
});

test('the stepper adds a paint that is not owned', async () => {
  const { press, readStoredState } = await renderApp({ tab: 'My Paints' });
  await press('Add paints');
  await press('Details of C2 Black');

  await press('Increase Bottles owned');
  await press('Increase Bottles owned');

  expect((await readStoredState()).ownedPaints).toMatchObject([
    { catalogId: C2, quantity: 2 },
  ]);
});

test('saves the note when its field loses focus', async () => {
  const { user, readStoredState } = await openOwnedPaint(C1, /^C1 White/);

  await user.type(screen.getByLabelText('Note'), 'Thick');

  expect((await readStoredState()).ownedPaints[0].note).toBe('Thick');
});

test('saves the note when the screen closes', async () => {
  const { press, readStoredState } = await openOwnedPaint(C1, /^C1 White/);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Thin it first');
  await press('Back');
  await advanceTime(0);

  expect((await readStoredState()).ownedPaints[0].note).toBe('Thin it first');
});

test('refuses a note of 501 characters', async () => {
  await openOwnedPaint(C1, /^C1 White/);

  fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(501));

  expect(
    screen.getByText('A note holds up to 500 characters.'),
  ).toBeOnTheScreen();
});

test('adds the paint to the shopping list', async () => {
  const { press, readStoredState } = await openOwnedPaint(C1, /^C1 White/);

  await press('Add to list');

  expect(screen.getByText('1 on your shopping list')).toBeOnTheScreen();
  expect((await readStoredState()).shoppingItems).toMatchObject([
    { catalogId: C1, source: 'manual' },
  ]);
});

test('opens the paint in Mix', async () => {
  const { press } = await openOwnedPaint(XF23, /^XF-23/);

  await press('Open in Mix');

  expect(
    screen.getByLabelText('Percent of XF-23 Light Blue'),
  ).toBeOnTheScreen();
});

test('lists five close paints, none from its own range', async () => {
  await openOwnedPaint(XF23, /^XF-23/);

  const rows = screen.getAllByRole('button', { name: /ΔE/ });

  expect(rows).toHaveLength(5);
  rows.forEach(row =>
    expect(row).not.toHaveTextContent(/Tamiya · Alcohol acrylic/),
  );
});

test('lists the custom colors that use the paint', async () => {
  const customColors = [
    createCustomColorRecord('Hull grey', { [C1]: 70, [C2]: 30 }),
    createCustomColorRecord('Night blue', { [XF23]: 50, [C2]: 50 }),
  ];
  await openOwnedPaint(C1, /^C1 White/, { customColors });

  expect(screen.getByRole('button', { name: /Hull grey/ })).toHaveTextContent(
    /70%/,
  );
  expect(screen.queryByText('Night blue')).not.toBeOnTheScreen();
});

test('offers neither Mix nor a recipe for a thinner', async () => {
  await openOwnedPaint(X20A, /^X-20A/);

  expect(screen.getByText('Colorless')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Open in Mix|Find a recipe/ }),
  ).not.toBeOnTheScreen();
});

test('removes the paint from My Paints after confirmation', async () => {
  const { press, readStoredState } = await openOwnedPaint(C1, /^C1 White/);

  await press('Remove from My Paints');
  await press('Remove');

  expect((await readStoredState()).ownedPaints).toEqual([]);
});

test('finds a recipe for the color of the paint', async () => {
  const { press } = await openOwnedPaint(XF23, /^XF-23/);

  await press('Find a recipe');
  await advanceTime(1000);

  expect(screen.getAllByRole('button', { name: 'Open in Mix' })).toHaveLength(
    5,
  );
});
