import { screen } from '@testing-library/react-native';
import {
  createOwnedPaint,
  createUserPaintRecord,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { getMixHex, getPercents, renderMix } from '../../support/mixScreen';
import { advanceTime, renderApp } from '../../support/renderApp';

const { C1, C2, C5, C13, C47, V70950 } = PAINT_IDS;
const TWO_PAINTS = { [C1]: 50, [C5]: 50 };
const THREE_PAINTS = { [C1]: 60, [C13]: 20, [C5]: 20 };

async function searchPicker(user, query) {
  await user.paste(await screen.findByLabelText('Code or name'), query);
  await advanceTime(500);
}

test('a fresh install opens on two paints, with five close paints and no warning', async () => {
  await renderApp();

  expect(getPercents()).toEqual([67, 33]);
  expect(screen.getAllByText(/^ΔE/)).toHaveLength(5);
  expect(
    screen.queryByText(/different solvents|not reliable|far apart/),
  ).toBeNull();
});

test('tapping a slot replaces its paint and keeps its percent', async () => {
  const { press, user } = await renderMix(THREE_PAINTS);

  await press(/^C1 White/);
  await searchPicker(user, 'C3');
  await press(/^C3 Red/);

  expect(
    await screen.findByRole('adjustable', { name: 'Ratio of C3 Red' }),
  ).toHaveAccessibilityValue({ now: 60 });
});

test('Add paint appends a slot', async () => {
  const { press, user } = await renderMix(TWO_PAINTS);

  await press('Add paint');
  await searchPicker(user, 'C3');
  await press(/^C3 Red/);

  expect(getPercents()).toEqual([33, 33, 34]);
});

test('Add paint is disabled at four paints', async () => {
  await renderMix({ [C1]: 25, [C2]: 25, [C5]: 25, [C13]: 25 });

  expect(screen.getByRole('button', { name: 'Add paint' })).toBeDisabled();
});

test('removing a paint can be undone', async () => {
  const { press } = await renderMix(THREE_PAINTS);

  await press('Options for C5 Blue');
  await press('Remove from mix');
  expect(getPercents()).toEqual([75, 25]);

  await press('Undo');
  expect(getPercents()).toEqual([60, 20, 20]);
});

test('removal is blocked at two paints, with the reason', async () => {
  const { press } = await renderMix(TWO_PAINTS);

  await press('Options for C5 Blue');

  expect(
    await screen.findByText('A mix needs at least 2 paints.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Remove from mix/ })).toBeNull();
});

test.each([
  ['Cancel', [60, 20, 20]],
  ['Remove and apply', [67, 33]],
])(
  'a preset for fewer paints names the one it removes, and %s gives %j',
  async (label, expectedPercents) => {
    const { press } = await renderMix(THREE_PAINTS);

    await press('2:1');
    expect(
      screen.getByText('This removes C5 Blue from the mix.'),
    ).toBeOnTheScreen();
    await press(label);

    expect(getPercents()).toEqual(expectedPercents);
  },
);

test('a preset for more paints asks for them', async () => {
  const { press, user } = await renderMix({ [C1]: 90, [C5]: 10 });

  await press('1:1:1');
  await searchPicker(user, 'C3');
  await press(/^C3 Red/, 'checkbox');
  await press('Add 1 paint');

  expect(getPercents()).toEqual([33, 33, 34]);
});

test('a mix of two solvents names both', async () => {
  await renderMix({ [C1]: 50, [V70950]: 50 });

  expect(
    screen.getByText(/solvents: Lacquer, Water acrylic/),
  ).toBeOnTheScreen();
});

test('a mix of distant colors advises adding gradually', async () => {
  await renderMix({ [C1]: 50, [C2]: 50 });

  expect(screen.getByText(/strongest color gradually/)).toBeOnTheScreen();
});

test('Add missing says so when every paint is owned', async () => {
  const ownedPaints = [createOwnedPaint(C1), createOwnedPaint(C5)];
  const { press } = await renderMix(TWO_PAINTS, { state: { ownedPaints } });

  await press('Add missing to shopping list');

  expect(
    screen.getByText('You already own every paint in this mix.'),
  ).toBeOnTheScreen();
});

test('an unknown paint removes the preview and disables the actions that need a color', async () => {
  await renderMix({ [C1]: 50, 'removed/paint': 50 });

  expect(
    screen.getByText('Replace the unknown paint to see this mix.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Save as custom color' }),
  ).toBeDisabled();
});

test('a deleted user paint is marked and still mixes', async () => {
  const userPaint = createUserPaintRecord({ hex: '#FFFFFF', isDeleted: true });
  await renderMix(
    { [C1]: 50, [userPaint.id]: 50 },
    { state: { userPaints: [userPaint] } },
  );

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
  expect(getMixHex()).toBe('#FFFFFF');
});

test('a paint that is not mixable is named in a warning', async () => {
  await renderMix({ [C1]: 50, [C47]: 50 });

  expect(screen.getByText(/not reliable for C47 Clear Red/)).toBeOnTheScreen();
});

test('"Paint details" opens the slot\'s paint', async () => {
  const { press } = await renderMix(TWO_PAINTS);

  await press('Options for C5 Blue');
  await press('Paint details');

  expect(
    await screen.findByRole('button', { name: 'Open in Mix' }),
  ).toBeOnTheScreen();
});
