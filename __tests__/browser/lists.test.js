import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('swiping a shopping row reveals a Delete button that removes it', async () => {
  const { page, openTab, getControl, waitForText } =
    await openApp('data=sample');
  await openTab('lists');
  const row = page.getByRole('button', { name: /^C6 Green/ }).last();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();

  await page.mouse.move(x + width - 8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 140, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await page.getByText('Delete', { exact: true }).first().click();
  await waitForText('3 of 10 items');

  expect(await getControl('In the basket: C6 Green', 'checkbox').count()).toBe(
    0,
  );
});

test('buying the checked items updates the statistics', async () => {
  const { page, openTab, press, waitForText } = await openApp('data=sample');
  await openTab('lists');

  await press('In the basket: C6 Green', 'checkbox');
  await press('Mark 2 bought');
  await waitForText('2 paints moved to My Paints');
  await press('Statistics', 'radio');

  // The sample has 27 bottles, and the two items hold 3.
  expect(
    await page.getByLabel(/^\d+ bottles$/).getAttribute('aria-label'),
  ).toBe('30 bottles');
});
