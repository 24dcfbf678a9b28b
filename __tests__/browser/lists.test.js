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

// setUpBrowser fails the test if the list throws on a late layout event.
test('the shopping list survives a double tap on Mark bought', async () => {
  const { page, openTab, getControl, waitForText } =
    await openApp('data=sample');
  await openTab('lists');
  await page
    .getByRole('button', { name: /C6 Green/, expanded: false })
    .last()
    .click();

  // The second tap opens the next row while the list shrinks.
  await getControl('Mark bought').dblclick();
  await waitForText('1 paint moved to My Paints');

  expect(await page.getByText('3 of 10 items').count()).toBe(1);
});
