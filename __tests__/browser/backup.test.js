import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('a downloaded backup of 2,500 paints imports after Delete all data', async () => {
  const { page, press, openTab, waitForText } = await openApp('data=large');
  await openTab('settings');
  const download = page.waitForEvent('download');
  await page.getByText('Export backup').click();
  const backupPath = await (await download).path();
  await press('Delete all data');
  await press('Delete everything');

  await press('Import backup');
  const fileChooser = page.waitForEvent('filechooser');
  await press('Choose file');
  await (await fileChooser).setFiles(backupPath);
  await press('Import and replace');
  await waitForText('Backup imported');

  expect(
    await page.getByLabel('Owned paints. Before: 0. Now: 2,500.').isVisible(),
  ).toBe(true);
});
