import { fireEvent, screen } from '@testing-library/react-native';
import { SAMPLE_STATES } from '../../../dev/sampleData/sampleStates';
import { version } from '../../../package.json';
import { createI18n } from '../../../src/utils/i18n/createI18n';
import { advanceTime, renderApp } from '../../support/renderApp';

const renderSettings = options => renderApp({ tab: 'Settings', ...options });

test('the first launch shows the notice, and a later one does not', async () => {
  const { press, restartApp } = await renderApp({ entries: {} });
  expect(screen.getByText(/real paint may differ/)).toBeOnTheScreen();

  await press('Get started');
  await restartApp();

  expect(screen.queryByText('Welcome to Tintbench')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Mix' })).toBeOnTheScreen();
});

test('shows the notice and the version', async () => {
  await renderSettings();

  expect(screen.getByText(/real paint may differ/)).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated/)).toBeOnTheScreen();
  expect(screen.getByText(version)).toBeOnTheScreen();
});

test('a credit expands to its license', async () => {
  const { press } = await renderSettings();

  await press('Credits and licenses');
  await press(/^Inter/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

describe('preferences', () => {
  test('a language applies at once', async () => {
    const { press, readStoredState } = await renderSettings();

    await press(/^Language/);
    await press('日本語', 'radio');

    expect(
      screen.getByRole('tab', { name: createI18n('ja').t('tabs.settings') }),
    ).toBeOnTheScreen();
    expect((await readStoredState()).settings.language).toBe('ja');
  });

  test('the language can follow the device again', async () => {
    const { press, readStoredState } = await renderSettings({
      state: { settings: { language: 'en' } },
    });

    await press(/^Language/);
    await press('Same as phone', 'radio');

    expect((await readStoredState()).settings.language).toBeNull();
  });

  test('saves the theme', async () => {
    const { press, readStoredState } = await renderSettings();

    await press(/^Theme/);
    await press('Dark', 'radio');

    expect((await readStoredState()).settings.theme).toBe('dark');
  });

  test('saves a drop volume typed with full-width digits and a comma', async () => {
    const { press } = await renderSettings();

    await press(/^Drop volume/);
    fireEvent.changeText(screen.getByLabelText('ml per drop'), ' ０,０２５');
    await press('Save');

    expect(screen.getByText('0.025 ml')).toBeOnTheScreen();
  });

  test('refuses a drop volume outside its range', async () => {
    const { press } = await renderSettings();

    await press(/^Drop volume/);
    fireEvent.changeText(screen.getByLabelText('ml per drop'), '0.5');

    expect(
      screen.getByText('Enter a number from 0.01 to 0.2.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('Delete all data', () => {
  const state = SAMPLE_STATES.sample();

  test('keeps premium', async () => {
    const { press, readStoredState } = await renderSettings({
      state,
      isPremium: true,
    });

    await press('Delete all data');
    await press('Delete everything');

    expect(await readStoredState()).toMatchObject({
      ownedPaints: [],
      purchase: { premium: true },
    });
  });

  test.each([[['Cancel']], [['Delete everything', 'Undo']]])(
    'keeps the records after %j',
    async labels => {
      const { press, readStoredState } = await renderSettings({ state });

      for (const label of ['Delete all data', ...labels]) {
        await press(label);
      }

      expect(await readStoredState()).toMatchObject(state);
    },
  );
});

describe('Export backup', () => {
  test('offers Retry after a failure', async () => {
    const { press, failures, services } = await renderSettings({
      failures: ['shareFailed'],
    });
    await press(/^Export backup/);
    await screen.findByText(/could not be exported/);

    failures.clear();
    await press('Retry');
    await screen.findByText('Backup exported');

    expect(services.files.sharedFiles).toHaveLength(1);
  });

  test('does not claim success when the share sheet is dismissed', async () => {
    const { press } = await renderSettings({ failures: ['shareCancelled'] });

    await press(/^Export backup/);
    await advanceTime(100);

    expect(screen.queryByText(/exported/)).toBeNull();
  });
});
