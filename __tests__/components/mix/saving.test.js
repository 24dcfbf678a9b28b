import { screen } from '@testing-library/react-native';
import { createCustomColorRecord } from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { SAMPLE_STATES } from '../../../dev/sampleData/sampleStates';
import { createMixState, getMixHex, renderMix } from '../../support/mixScreen';
import { renderApp } from '../../support/renderApp';

const { C1, C5 } = PAINT_IDS;
const PERCENTS = { [C1]: 80, [C5]: 20 };

async function saveWithName({ press, user }, name) {
  await user.paste(await screen.findByLabelText('Name'), name);
  await press('Save');
}

async function openSaveDialog(options) {
  const app = await renderMix(PERCENTS, options);
  await app.press('Save as custom color');
  return app;
}

test('saves the mix under the trimmed name', async () => {
  const app = await openSaveDialog();

  await saveWithName(app, ' Sky ');

  expect((await app.readStoredState()).customColors).toMatchObject([
    {
      name: 'Sky',
      hex: getMixHex(),
      components: createMixState(PERCENTS).components,
    },
  ]);
});

test.each([
  ['  ', 'Enter a name.'],
  ['色'.repeat(41), 'Use 40 characters or fewer.'],
])('refuses the name %j', async (name, message) => {
  const app = await openSaveDialog();

  await saveWithName(app, name);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect((await app.readStoredState()).customColors).toEqual([]);
});

test('keeps the name after a failed write', async () => {
  const app = await openSaveDialog();
  app.failures.add('writeError');

  await saveWithName(app, 'Sky');
  await screen.findByText('Not saved');
  await app.press('Cancel');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sky');
});

test('does not cover the Paywall at the free limit', async () => {
  const app = await openSaveDialog({ state: SAMPLE_STATES.limit() });

  await saveWithName(app, 'Sixth');

  expect(await screen.findByText('Tintbench Premium')).toBeOnTheScreen();
  expect(
    screen.queryByLabelText('Name', { includeHiddenElements: true }),
  ).toBeNull();
});

describe('a mix opened from a custom color', () => {
  const customColor = createCustomColorRecord(
    '$t(tabs.mix) {{name}}',
    { [C1]: 50, [C5]: 50 },
    { targetHex: '#FFFFFF', deltaE: 99 },
  );

  async function openUpdateDialog() {
    const mix = createMixState(PERCENTS, { customColorId: customColor.id });
    const app = await renderApp({
      state: { mix, customColors: [customColor] },
    });
    await app.press('Save as custom color');
    return app;
  }

  test('quotes the name literally', async () => {
    await openUpdateDialog();

    expect(screen.getByText(`Update “${customColor.name}”?`)).toBeOnTheScreen();
  });

  test('updates that color and its ΔE from the target', async () => {
    const { press, readStoredState } = await openUpdateDialog();

    await press('Update');

    const { customColors } = await readStoredState();
    expect(customColors).toMatchObject([
      { id: customColor.id, hex: getMixHex() },
    ]);
    expect(customColors[0].deltaE).toBeLessThan(customColor.deltaE);
  });

  test('saves as new without changing that color', async () => {
    const app = await openUpdateDialog();

    await app.press('Save as new');
    await saveWithName(app, 'Lighter');

    expect((await app.readStoredState()).customColors).toMatchObject([
      customColor,
      { name: 'Lighter' },
    ]);
  });
});
