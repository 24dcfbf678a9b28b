import { screen } from '@testing-library/react-native';
import {
  createOwnedPaint,
  listPaintIds,
} from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { MAX_BACKUP_BYTES } from '../../../src/utils/backup/backupFormat';
import { editBackupText, VERSION_1_TEXT } from '../../support/backupFiles';
import { advanceTime, renderApp } from '../../support/renderApp';
import { renderImport } from '../../support/renderImport';

const state = {
  ownedPaints: [createOwnedPaint(PAINT_IDS.C1), createOwnedPaint(PAINT_IDS.C3)],
};

test('previews the counts and skipped records before anything changes', async () => {
  const text = editBackupText(file =>
    Object.assign(file.shoppingItems[0], { catalogId: 'unknown' }),
  );
  const { readStoredState } = await renderImport(text, { state });

  expect(
    screen.getByLabelText('Owned paints. Phone: 2. Backup: 3.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/will be skipped:\sShopping items: 1/),
  ).toBeOnTheScreen();
  expect(await readStoredState()).toMatchObject(state);
});

test('merges by default when the phone has records, and summarizes the result', async () => {
  const { press } = await renderImport(VERSION_1_TEXT, { state });

  await press('Import and merge');

  expect(await screen.findByText('6 added, 1 updated.')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Owned paints. Before: 2. Now: 4.'),
  ).toBeOnTheScreen();
});

test('says when a merge adds nothing', async () => {
  const { schemaVersion, exportedAt, ...records } = JSON.parse(VERSION_1_TEXT);
  const { press } = await renderImport(VERSION_1_TEXT, { state: records });

  await press('Import and merge');

  expect(await screen.findByText(/already had everything/)).toBeOnTheScreen();
});

test('Replace asks before it deletes records', async () => {
  const { press, readStoredState } = await renderImport(VERSION_1_TEXT, {
    state,
  });

  await press('Replace', 'radio');
  await press('Import and replace');
  expect(
    screen.getByText(/^The 2 records on this phone are deleted/),
  ).toBeOnTheScreen();
  await press('Cancel');
  await advanceTime(100);

  expect(await readStoredState()).toMatchObject(state);
});

test('ignores the free limits, and premium in the file', async () => {
  const text = editBackupText(file => {
    file.ownedPaints = listPaintIds(40).map(id => createOwnedPaint(id));
    file.settings.premium = true;
  });
  const { press, readStoredState } = await renderImport(text);

  await press('Import and replace');
  await screen.findByText('Backup imported');

  const { ownedPaints, purchase } = await readStoredState();
  expect(ownedPaints).toHaveLength(40);
  expect(purchase.premium).toBe(false);
});

describe('above the free limits', () => {
  const text = editBackupText(file => {
    file.ownedPaints = listPaintIds(31).map(id => createOwnedPaint(id));
  });

  async function importRecords(options) {
    const app = await renderImport(text, options);
    await app.press('Import and replace');
    await screen.findByText('Backup imported');
    return app;
  }

  test('tells a free user that everything was kept', async () => {
    await importRecords();

    expect(screen.getByText(/^Everything imported was kept/)).toBeOnTheScreen();
  });

  test('restores a purchase from the summary', async () => {
    const { press, services } = await importRecords();
    services.billing.account.purchase = {
      purchaseId: 'purchase-1',
      status: 'purchased',
    };

    await press('Restore purchase');

    expect(
      await screen.findByText('Your purchase is restored.'),
    ).toBeOnTheScreen();
  });

  test('shows no notice to a premium user', async () => {
    await importRecords({ isPremium: true });

    expect(screen.queryByText(/^Everything imported/)).not.toBeOnTheScreen();
  });
});

test('a failed write changes nothing and returns to the preview', async () => {
  const { press, readStoredState } = await renderImport(VERSION_1_TEXT, {
    state,
    failures: ['writeError'],
  });

  await press('Import and merge');
  await press('Cancel');

  expect(
    screen.getByRole('button', { name: 'Import and merge' }),
  ).toBeEnabled();
  expect(await readStoredState()).toMatchObject({ ...state, customColors: [] });
});

test('shows progress while the file is read', async () => {
  const files = { pickTextFile: () => new Promise(() => {}) };
  const { press } = await renderApp({ tab: 'Settings', services: { files } });

  await press('Import backup');
  await press('Choose file');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a dismissed picker is not an error', async () => {
  const { press } = await renderApp({ tab: 'Settings' });

  await press('Import backup');
  await press('Choose file');

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test.each([
  [/ends too early/, VERSION_1_TEXT.slice(0, 500), []],
  [/larger than 16 MB/, ' '.repeat(MAX_BACKUP_BYTES + 1), []],
  [/Update the app/, '{"schemaVersion": 2}', []],
  [
    /^Owned paints, entry 2: “quantity” .* up to 999/,
    editBackupText(file =>
      Object.assign(file.ownedPaints[1], { quantity: 1000 }),
    ),
    [],
  ],
  [/could not be opened/, VERSION_1_TEXT, ['fileReadFailed']],
])(
  'shows "Backup not readable" with the cause %s, and changes nothing',
  async (cause, text, failures) => {
    const { readStoredState } = await renderImport(text, { state, failures });

    expect(screen.getByText('Backup not readable')).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(await readStoredState()).toMatchObject(state);
  },
);
