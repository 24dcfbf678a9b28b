import { screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { renderApp } from '../../support/renderApp';

/** The swatch of the metallic C8 uses GradientView, which throws here. */
async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation();
  function GradientView() {
    throw new Error('Simulated render failure');
  }
  return renderApp({
    state: { ownedPaints: [createOwnedPaint(PAINT_IDS.C8)] },
    services: { GradientView },
    tab: 'My Paints',
  });
}

test('Restart returns to the first screen', async () => {
  const { press } = await renderCrashedApp();

  await press('Restart');

  expect(screen.getByRole('tab', { name: 'Mix' })).toBeSelected();
});

test('a backup can be exported after a crash', async () => {
  const { press, services } = await renderCrashedApp();

  await press('Export backup');
  await screen.findByText('Backup exported');

  expect(
    JSON.parse(services.files.sharedFiles[0].text).ownedPaints,
  ).toHaveLength(1);
});

test('a failed export after a crash is reported', async () => {
  const { press, failures } = await renderCrashedApp();
  failures.add('shareFailed');

  await press('Export backup');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});
