import { setUpBrowser } from '../support/setUpBrowser';

const TAMIYA_XF_60_BARCODE = '45035869';

const openApp = setUpBrowser();

test('a scanned bottle appears in My Paints', async () => {
  const { page, fill, getControl, openTab, press } = await openApp();
  await openTab('myPaints');
  await press('Scan a bottle');

  await fill('Preview barcode', TAMIYA_XF_60_BARCODE);
  await page.keyboard.press('Enter');
  await press('Done · 1 scanned');

  expect(await getControl(/^XF-60 /).textContent()).toContain('Dark Yellow');
});
