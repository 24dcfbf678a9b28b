import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('a new query scrolls the picker back to its best match', async () => {
  const { page, openTab, press, fill } = await openApp('data=empty');
  await openTab('myPaints');
  await press('Add paints');
  const firstRow = page.getByRole('checkbox', { name: /^C1 White/ });
  await firstRow.hover();
  await page.mouse.wheel(0, 6000);
  await firstRow.waitFor({ state: 'detached' });

  await fill('Code or name', 'black');

  const bestMatch = page.getByRole('checkbox', { name: /^C2 Black/ });
  expect((await bestMatch.boundingBox()).y).toBeGreaterThan(0);
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});
