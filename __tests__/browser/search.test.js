import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('a typed color gives five recipes', async () => {
  const { page, openTab, fill, press } = await openApp();
  await openTab('search');
  await fill('HEX or RGB', '1a2b3c');

  await press('Search');
  await page.getByTestId('recipe-card').first().waitFor();

  expect(await page.getByTestId('recipe-card').count()).toBe(5);
});

test('a recipe for RLM 76 from owned paints opens in Mix with the same color', async () => {
  const { page, openTab, fill, press } = await openApp('data=limit');
  await openTab('search');
  await press('Standard', 'radio');
  await press('Choose a standard');
  await fill('Number, such as FS 36375', 'rlm76');
  await press('RLM 76');
  await page.getByRole('switch').click();
  await press('Search');
  const firstCard = page.getByTestId('recipe-card').first();
  const mixedHex = (await firstCard.getByText(/^Mix #/).textContent()).replace(
    'Mix ',
    '',
  );

  await firstCard.getByRole('button', { name: 'Open in Mix' }).click();

  expect(await page.getByText(mixedHex, { exact: true }).isVisible()).toBe(
    true,
  );
});
