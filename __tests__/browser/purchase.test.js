import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('premium bought on a fresh install survives a reload', async () => {
  const { page, press, openTab, waitForText } = await openApp('');
  await press('Get started');
  await openTab('settings');
  await press('Buy Premium for $4.99');
  await waitForText('Premium is unlocked.');

  await page.reload();
  await openTab('settings');
  await waitForText('Restore purchase');

  expect(await page.getByText('Everything is unlocked').isVisible()).toBe(true);
});
