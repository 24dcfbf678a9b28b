import { fireEvent, screen } from '@testing-library/react-native';
import {
  createOwnedPaint,
  createUserPaintRecord,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { buildCustomColor } from '../../support/buildRecords';
import { renderApp } from '../../support/renderApp';

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openNewPaintForm() {
  const app = await renderApp({ tab: 'My Paints' });
  await app.press('Add paints');
  fillField('Code or name', 'ALC-101');
  await app.press('Create a paint outside the catalog');
  return app;
}

async function openUserPaint() {
  const userPaint = createUserPaintRecord({ name: 'Decanted grey' });
  const app = await renderApp({
    tab: 'My Paints',
    state: {
      userPaints: [userPaint],
      ownedPaints: [createOwnedPaint(userPaint.id)],
      customColors: [
        buildCustomColor('color', {
          components: [
            { catalogId: userPaint.id, percent: 50 },
            { catalogId: PAINT_IDS.C1, percent: 50 },
          ],
        }),
      ],
    },
  });
  await app.press(/^Decanted grey/);
  return app;
}

test('creates an owned paint from the query that found nothing', async () => {
  const { press, readStoredState } = await openNewPaintForm();

  fillField('Name', ' Aluminum ');
  fillField('Color', 'c0c2c4');
  await press('Lacquer', 'radio');
  await press('Metallic', 'radio');
  await press('Add to My Paints');

  const { userPaints, ownedPaints } = await readStoredState();
  expect(userPaints).toMatchObject([
    {
      code: 'ALC-101',
      name: 'Aluminum',
      hex: '#C0C2C4',
      solvent: 'lacquer',
      finish: 'metallic',
    },
  ]);
  expect(ownedPaints).toMatchObject([
    { catalogId: userPaints[0].id, quantity: 1 },
  ]);
  expect(
    screen.getByRole('checkbox', { name: /^ALC-101 Aluminum/ }),
  ).toBeOnTheScreen();
});

describe('the color of a similar paint', () => {
  test('fills the color field', async () => {
    const { press, services } = await openNewPaintForm();

    await press('Use a similar paint’s color');
    await press(/^C2 Black/);

    expect(screen.getByLabelText('Color')).toHaveDisplayValue(
      services.catalog.getPaint(PAINT_IDS.C2).hex,
    );
  });

  test('leaves the first picker with its selection and its request', async () => {
    const { press, readStoredState } = await renderApp({ tab: 'My Paints' });
    await press('Add paints');
    await press(/^C1 White/, 'checkbox');
    fillField('Code or name', 'Xyzzy');
    await press('Create a paint outside the catalog');
    await press('Use a similar paint’s color');
    await press(/^C2 Black/);
    await press('Add to My Paints');

    await press('Add 1 paint');

    const { userPaints, ownedPaints } = await readStoredState();
    expect(ownedPaints).toMatchObject([
      { catalogId: userPaints[0].id },
      { catalogId: PAINT_IDS.C1 },
    ]);
  });
});

test('shows inline errors and saves nothing for invalid input', async () => {
  const { press, readStoredState } = await openNewPaintForm();

  fillField('Color', '12GG00');
  await press('Add to My Paints');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText(/^HEX is 6 characters/)).toBeOnTheScreen();
  expect((await readStoredState()).userPaints).toEqual([]);
});

test('keeps typed text when the user declines to discard it', async () => {
  const { press } = await openNewPaintForm();
  fillField('Name', 'Aluminum');

  await press('Close');
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aluminum');
});

test('closes when the user confirms discarding', async () => {
  const { press } = await openNewPaintForm();
  fillField('Name', 'Aluminum');

  await press('Close');
  await press('Discard');

  expect(screen.getByText('No paint matches')).toBeOnTheScreen();
});

test('shows an edit in Paint Detail', async () => {
  const { press } = await openUserPaint();
  await press('Edit paint');

  fillField('Name', 'Primer grey');
  await press('Save');

  expect(
    screen.getByRole('heading', { name: 'Primer grey' }),
  ).toBeOnTheScreen();
});

test('a new color updates the custom colors that use the paint', async () => {
  const { press, services, readStoredState } = await openUserPaint();
  const { hex } = services.catalog.getPaint(PAINT_IDS.C1);
  await press('Edit paint');

  fillField('Color', hex);
  await press('Save');

  expect((await readStoredState()).customColors).toMatchObject([{ hex }]);
});

test('Undo reverts the paint and its custom colors', async () => {
  const { press, readStoredState } = await openUserPaint();
  const { userPaints, customColors } = await readStoredState();
  await press('Edit paint');
  fillField('Color', '#102030');
  await press('Save');

  await press('Undo');

  expect(await readStoredState()).toMatchObject({ userPaints, customColors });
});

test('deletes a user paint after confirmation', async () => {
  const { press, readStoredState } = await openUserPaint();

  await press('Delete this paint');
  await press('Delete');

  expect(await readStoredState()).toMatchObject({
    userPaints: [{ isDeleted: true }],
    ownedPaints: [],
  });
});
