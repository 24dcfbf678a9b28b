import { screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../../dev/sampleData/createRecords';
import { createStateEntries } from '../../../dev/sampleData/createSampleEntries';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { renderApp } from '../../support/renderApp';

const UNREADABLE_ENTRIES = {
  ...createStateEntries(
    { ownedPaints: [createOwnedPaint(PAINT_IDS.C1)] },
    { isPremium: false },
  ),
  'v1/shoppingItems': '[{"id":',
};

const renderUnreadable = options =>
  renderApp({ entries: UNREADABLE_ENTRIES, ...options });

test('names the unreadable part', async () => {
  await renderUnreadable();
  expect(screen.getByText('Shopping list')).toBeOnTheScreen();
});

test('shares the stored text unchanged', async () => {
  const { press, services } = await renderUnreadable();
  await press('Share the saved data');
  expect(JSON.parse(services.files.sharedFiles[0].text)).toMatchObject(
    UNREADABLE_ENTRIES,
  );
});

test('reports a failed share', async () => {
  const { press } = await renderUnreadable({ failures: ['shareFailed'] });
  await press('Share the saved data');
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
});

test('writes nothing without confirmation', async () => {
  const { press, services } = await renderUnreadable();
  await press('Continue without it');
  await press('Cancel');
  expect(await services.storage.readAllEntries()).toEqual(UNREADABLE_ENTRIES);
});

test('opens the app with the readable data after confirmation', async () => {
  const { press, openTab } = await renderUnreadable();
  await press('Continue without it');
  await press('Continue');
  await openTab('My Paints');
  expect(screen.getByText('1 of 30 paints · 1 bottle')).toBeOnTheScreen();
});

test('stays open when the copy cannot be written', async () => {
  const { press } = await renderUnreadable({ failures: ['writeError'] });
  await press('Continue without it');
  await press('Continue');
  expect(
    screen.getByText(/could not save, so nothing was changed/),
  ).toBeOnTheScreen();
});

test('asks for an update, and cannot continue, for data of a newer version', async () => {
  await renderApp({ entries: { storageVersion: '2' } });
  expect(screen.getByText('Update Tintbench')).toBeOnTheScreen();
  expect(screen.queryByText('Continue without it')).toBeNull();
});

test('opens the app when a retry can read the storage', async () => {
  const { press, failures } = await renderApp({ failures: ['readError'] });
  failures.clear();
  await press('Retry');
  expect(
    await screen.findByRole('tab', { name: 'My Paints' }),
  ).toBeOnTheScreen();
});
