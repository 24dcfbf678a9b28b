import { screen } from '@testing-library/react-native';
import { SAMPLE_STATES } from '../../dev/sampleData/sampleStates';
import { renderApp } from '../support/renderApp';
import { pickBackupFile } from '../support/renderImport';

test('acceptance check 11: export, Delete all data and Import with Replace restore every record', async () => {
  const records = SAMPLE_STATES.sample();
  const app = await renderApp({ state: records, tab: 'Settings' });

  await app.press(/^Export backup/);
  await screen.findByText('Backup exported');
  await app.press('Delete all data');
  await app.press('Delete everything');
  expect(await app.readStoredState()).toMatchObject({
    ownedPaints: [],
    shoppingItems: [],
    customColors: [],
  });

  await pickBackupFile(app, app.services.files.sharedFiles[0].text);
  await app.press('Replace', 'radio');
  await app.press('Import and replace');

  expect(
    await screen.findByLabelText(
      `Owned paints. Before: 0. Now: ${records.ownedPaints.length}.`,
    ),
  ).toBeOnTheScreen();
  expect(await app.readStoredState()).toMatchObject(records);
});

test('acceptance check 12: offline, Buy shows "Connection needed" and premium stays false', async () => {
  const { press, readStoredState } = await renderApp({
    failures: ['offline'],
    tab: 'Settings',
  });

  await press('Buy Premium');

  expect(await screen.findByText(/^Connection needed/)).toBeOnTheScreen();
  expect((await readStoredState()).purchase.premium).toBe(false);
});
