import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCustomColorRecord,
  createOwnedPaint,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { advanceTime, renderApp } from '../../support/renderApp';

const { C2, C3 } = PAINT_IDS;
const RUST = createCustomColorRecord('Rust', { [C3]: 80, [C2]: 20 });

async function renderCustomColor(color = RUST, ownedIds = []) {
  const app = await renderApp({
    state: {
      customColors: [color],
      ownedPaints: ownedIds.map(id => createOwnedPaint(id)),
    },
    tab: 'Lists',
  });
  await app.press('Custom colors', 'radio');
  await app.press(/^Rust/);
  const readStoredColor = async () =>
    (await app.readStoredState()).customColors[0];
  return { ...app, readStoredColor };
}

test('shows the target beside the color, with their difference', async () => {
  await renderCustomColor({ ...RUST, targetHex: RUST.hex });

  expect(screen.getByText(`Target ${RUST.hex}`)).toBeOnTheScreen();
  expect(screen.getByText('ΔE 0.0')).toBeOnTheScreen();
});

test('opens the recipe in Mix', async () => {
  const { press } = await renderCustomColor();

  await press('Open in Mix');

  expect(screen.getByRole('tab', { name: 'Mix' })).toBeSelected();
  expect(await screen.findByText(RUST.hex)).toBeOnTheScreen();
});

test('"Make it with my paints" searches the owned paints for the color', async () => {
  const { press, services } = await renderCustomColor(RUST, [C2, C3]);
  const searchSpy = jest.spyOn(services.searchWorker, 'searchRecipes');

  await press('Make it with my paints');
  await advanceTime(1000);

  const [{ targetHex, paints }] = searchSpy.mock.lastCall;
  expect(targetHex).toBe(RUST.hex);
  expect(paints.map(({ id }) => id).sort()).toEqual([C2, C3]);
});

test('adds only the missing paints to the shopping list', async () => {
  const { press, readStoredState } = await renderCustomColor(RUST, [C3]);

  await press('Add missing to shopping list');

  expect((await readStoredState()).shoppingItems).toMatchObject([
    { catalogId: C2, source: 'mix' },
  ]);
});

test('explains why a color with an unknown paint cannot open in Mix', async () => {
  await renderCustomColor({
    ...RUST,
    components: [
      RUST.components[0],
      { catalogId: 'removed/paint', percent: 20 },
    ],
  });

  expect(screen.getByText(/uses a paint that is not in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open in Mix' })).toBeNull();
});

test('shares the recipe with its name exactly as typed', async () => {
  const name = 'Rust $t(common.back) {{count}}';
  const { press, services } = await renderCustomColor({ ...RUST, name });

  await press('Share');

  expect(services.files.sharedTexts).toEqual([
    `${name} (${RUST.hex})\n80% C3 Red (Mr. Color · Lacquer)\n20% C2 Black (Mr. Color · Lacquer)`,
  ]);
});

describe('deleting', () => {
  test('returns to the list', async () => {
    const { press } = await renderCustomColor();

    await press('Delete color');

    expect(await screen.findByText('No custom colors yet')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const { press, readStoredColor } = await renderCustomColor();

    await press('Delete color');
    await press('Undo');

    expect(await readStoredColor()).toEqual(RUST);
  });
});

describe('the note', () => {
  test('is saved on blur', async () => {
    const { user, readStoredColor } = await renderCustomColor();

    await user.paste(screen.getByLabelText('Note'), 'Thin 1:1');

    expect((await readStoredColor()).note).toBe('Thin 1:1');
  });

  test('is saved when the screen closes while it has focus', async () => {
    const { press, readStoredColor } = await renderCustomColor();

    fireEvent.changeText(screen.getByLabelText('Note'), 'Thin 1:1');
    await press('Back');

    expect((await readStoredColor()).note).toBe('Thin 1:1');
  });
});

describe('renaming', () => {
  async function enterName(name) {
    const app = await renderCustomColor();
    await app.press('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    return app;
  }

  test.each([
    ['  Old rust ', 'Old rust'],
    ['𠮷'.repeat(40), '𠮷'.repeat(40)],
  ])('saves "%s"', async (name, expectedName) => {
    const { press, readStoredColor } = await enterName(name);

    await press('Save');

    expect((await readStoredColor()).name).toBe(expectedName);
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses "%s"', async (name, expectedError) => {
    await enterName(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the typed name after a failed write', async () => {
    const { press, failures } = await enterName('Old rust');
    failures.add('writeError');

    await press('Save');
    await screen.findByText('Not saved');
    await press('Cancel');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Old rust');
  });
});
