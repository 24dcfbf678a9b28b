import { fireEvent, screen } from '@testing-library/react-native';
import {
  createOwnedPaint,
  createShoppingItem,
  listPaintIds,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { renderApp } from '../../support/renderApp';

const { C1, C2, XF1, V70950 } = PAINT_IDS;

function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Code or name'), query);
}

async function openMultiplePicker(options) {
  const app = await renderApp({ tab: 'My Paints', ...options });
  await app.press('Add paints');
  return app;
}

async function readOwnedIds({ readStoredState }) {
  return (await readStoredState()).ownedPaints.map(
    ({ catalogId }) => catalogId,
  );
}

describe('multi-select', () => {
  test('keeps the selection across queries and adds it', async () => {
    const app = await openMultiplePicker();

    await app.press(/^C1 White/, 'checkbox');
    typeQuery('70950');
    await app.press(/^70.950 Black/, 'checkbox');
    await app.press('Add 2 paints');

    expect(await readOwnedIds(app)).toEqual([C1, V70950]);
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  test('selects all shown paints', async () => {
    const app = await openMultiplePicker();

    typeQuery('tamiya enamel xf1');
    await app.press('Select all shown');

    expect(screen.getByRole('button', { name: 'Add 11 paints' })).toBeEnabled();
    expect(
      screen.queryByRole('checkbox', { name: /^XF-/, checked: false }),
    ).not.toBeOnTheScreen();
  });

  test('Select all shown skips a paint that is in My Paints', async () => {
    const { press } = await openMultiplePicker({
      state: { ownedPaints: [createOwnedPaint(XF1)] },
    });

    typeQuery('tamiya acrylic xf1');
    await press('Select all shown');

    expect(screen.getByRole('checkbox', { name: /^XF-1 / })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^XF-10 / })).toBeChecked();
  });

  test('Select all shown for the shopping list skips only its own paints', async () => {
    const { press, user } = await renderApp({
      tab: 'Lists',
      state: {
        ownedPaints: [createOwnedPaint(C1), createOwnedPaint(C2)],
        shoppingItems: [createShoppingItem(C1)],
      },
    });
    await press('Add to shopping list');

    await user.press(screen.getByLabelText('Owned'));
    await press('Select all shown');

    expect(screen.getByRole('checkbox', { name: /^C1 / })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /^C2 / })).toBeChecked();
  });

  test('does not offer to select the whole catalog', async () => {
    await openMultiplePicker();

    expect(
      screen.queryByRole('button', { name: 'Select all shown' }),
    ).not.toBeOnTheScreen();
  });

  test('counts only new paints toward the free limit', async () => {
    const { press } = await openMultiplePicker({
      state: { ownedPaints: [createOwnedPaint(C2)] },
    });

    await press(/^C1 White/, 'checkbox');
    await press(/^C2 Black/, 'checkbox');

    expect(screen.getByText('2 of 30 free paints')).toBeOnTheScreen();
  });

  test('warns when the selection exceeds the free limit', async () => {
    const ownedPaints = listPaintIds(29).map(id => createOwnedPaint(id));
    const { press } = await openMultiplePicker({ state: { ownedPaints } });

    typeQuery('mephiston');
    await press('Select all shown');

    expect(screen.getByText(/over the free limit of 30/)).toBeOnTheScreen();
  });

  test('keeps the selection after a failed write', async () => {
    const { press, failures } = await openMultiplePicker();
    await press(/^C1 White/, 'checkbox');

    failures.add('writeError');
    await press('Add 1 paint');
    await press('Cancel');

    expect(screen.getByRole('checkbox', { name: /^C1 White/ })).toBeChecked();
  });

  test('asks before discarding a selection', async () => {
    const { press } = await openMultiplePicker();
    await press(/^C1 White/, 'checkbox');

    await press('Close');
    await press('Keep selecting');

    expect(screen.getByRole('checkbox', { name: /^C1 White/ })).toBeChecked();
  });

  test('keeps its filters between openings', async () => {
    const { press } = await openMultiplePicker();
    await press('Maker');
    await press('Tamiya', 'checkbox');
    await press(/^Show \d+ paints$/);

    await press('Close');
    await press('Add paints');

    expect(
      screen.getByRole('button', { name: 'Remove filter: Tamiya' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', { name: /^X-1 Black/ }),
    ).toBeOnTheScreen();
  });

  test('filters by a range without a maker', async () => {
    const { press } = await openMultiplePicker();
    await press('Range');

    await press(/^Model Color$/, 'checkbox');
    await press(/^Show \d+ paints$/);

    expect(
      screen.getAllByRole('checkbox', { name: /Model Color/ }),
    ).not.toHaveLength(0);
    expect(
      screen.queryByRole('checkbox', { name: /^C1 White/ }),
    ).not.toBeOnTheScreen();
  });

  test("lists the rest of a maker's ranges on request", async () => {
    const { press, user } = await openMultiplePicker();
    await press('Range');
    const [moreChip] = await screen.findAllByLabelText(/^\d+ more$/);
    expect(screen.queryByLabelText('Mr. Surfacer')).not.toBeOnTheScreen();

    await user.press(moreChip);

    expect(screen.getByLabelText('Mr. Surfacer')).toBeOnTheScreen();
  });

  test('the Owned chip lists only owned paints, with their badge', async () => {
    const { press } = await openMultiplePicker({
      state: { ownedPaints: [createOwnedPaint(XF1)] },
    });

    await press('Owned', 'checkbox');

    expect(screen.getByText('1 paint')).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', { name: /^XF-1 Flat Black/ }),
    ).toHaveTextContent(/Owned/);
  });

  test('offers to clear filters that hide every match', async () => {
    const { press } = await openMultiplePicker();
    await press('Owned', 'checkbox');

    await press('Clear filters');

    expect(
      screen.getByRole('checkbox', { name: /^C1 White/ }),
    ).toBeOnTheScreen();
  });

  test('opens Paint Detail from a row', async () => {
    const { press } = await openMultiplePicker();

    await press('Details of C2 Black');

    expect(screen.getByRole('heading', { name: 'C2 Black' })).toBeOnTheScreen();
  });
});

describe('single-select', () => {
  test('returns the tapped paint and closes', async () => {
    const { press } = await renderApp();
    await press('Add paint');

    typeQuery('70950');
    await press(/^70.950 Black/);

    expect(screen.queryByLabelText('Code or name')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Percent of 70.950 Black')).toBeOnTheScreen();
  });

  test('explains that a spray cannot be mixed', async () => {
    const { press } = await renderApp();
    await press('Add paint');

    typeQuery('ts-101');

    expect(screen.getByText(/can’t be mixed/)).toBeOnTheScreen();
  });
});
