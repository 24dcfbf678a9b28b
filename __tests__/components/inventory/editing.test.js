import { screen, within } from '@testing-library/react-native';
import { listPaintIds } from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { advanceTime } from '../../support/renderApp';
import {
  listRowCodes,
  renderInventory,
  triggerDeleteAction,
} from '../../support/renderInventory';

describe('the stepper', () => {
  test('saves the new quantity and updates the totals', async () => {
    const { press, readStoredState } = await renderInventory({ C1: 1, C2: 1 });
    await press('Increase bottles of C1 White');
    expect(screen.getByText('2 of 30 paints · 3 bottles')).toBeOnTheScreen();
    expect((await readStoredState()).ownedPaints[0].quantity).toBe(2);
  });

  test('keeps the row at 0, marked Out', async () => {
    const { press } = await renderInventory({ C1: 1 });
    await press('Decrease bottles of C1 White');
    const row = screen.getByRole('button', { name: 'C1 White' });
    expect(within(row).getByText('Out')).toBeOnTheScreen();
  });

  test('offers the shopping list when the last bottle is used', async () => {
    const { press, readStoredState } = await renderInventory({ C1: 1 });
    await press('Decrease bottles of C1 White');
    await press('Add to list');
    expect((await readStoredState()).shoppingItems).toMatchObject([
      { catalogId: PAINT_IDS.C1 },
    ]);
  });

  test('keeps the old quantity after a failed write, until Retry succeeds', async () => {
    const { press, failures } = await renderInventory(
      { C1: 1 },
      { failures: ['writeError'] },
    );
    await press('Increase bottles of C1 White');
    expect(
      screen.getByLabelText('bottles of C1 White: 1', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();

    failures.clear();
    await press('Retry');
    expect(screen.getByLabelText('bottles of C1 White: 2')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes the row after confirmation', async () => {
    const { press } = await renderInventory({ C1: 1, C2: 1 });
    await triggerDeleteAction(/^C1 White/);
    await press('Delete');
    expect(listRowCodes()).toEqual(['C2']);
  });

  test('keeps the row on Cancel', async () => {
    const { press } = await renderInventory({ C1: 1 });
    await triggerDeleteAction(/^C1 White/);
    await press('Cancel');
    expect(listRowCodes()).toEqual(['C1']);
  });

  test('can be undone, also for the last paint', async () => {
    const { press } = await renderInventory({ C1: 3 });
    await triggerDeleteAction(/^C1 White/);
    await press('Delete');
    await press('Undo');
    expect(screen.getByLabelText('bottles of C1 White: 3')).toBeOnTheScreen();
  });

  test('works for a paint that this catalog lacks', async () => {
    const { press, readStoredState } = await renderInventory({
      'later/paint': 1,
    });
    await triggerDeleteAction(/^Unknown paint/);
    await press('Delete');
    expect((await readStoredState()).ownedPaints).toEqual([]);
  });
});

describe('adding', () => {
  test('lists the paints that were selected in the picker', async () => {
    const { press, user } = await renderInventory({});
    await press('Pick from the catalog');
    await user.paste(await screen.findByLabelText('Code or name'), 'C39');
    await press(/^C39 /, 'checkbox');
    await press('Add 1 paint');
    await advanceTime(1000);
    expect(listRowCodes()).toEqual(['C39']);
  });

  test('continues to the picker after a purchase at the limit', async () => {
    const { press } = await renderInventory(
      Object.fromEntries(listPaintIds(30).map(id => [id, 1])),
    );
    await press('Add paints');
    await press(/^Unlock/);
    await advanceTime(5000);
    expect(
      await screen.findByRole('button', { name: 'Select paints to add' }),
    ).toBeOnTheScreen();
  });
});
