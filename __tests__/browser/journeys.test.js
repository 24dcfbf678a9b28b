import paints from '../../assets/catalog.json';
import { PAINT_IDS } from '../../dev/sampleData/paintIds';
import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

/** Opens the app on empty, persistent storage, past the first-launch notice. */
async function openFreshInstall() {
  const app = await openApp('');
  await app.press(app.t('notice.start'));
  return app;
}

const buyFromPaywall = ({ press, t }) =>
  press(t('paywall.unlockForPrice', { price: '$4.99' }));

async function addOwnedPaint({ openTab, press, fill, waitForText, t }, code) {
  await openTab('myPaints');
  await press(t('inventory.add'));
  await fill(t('picker.searchLabel'), code);
  await press(new RegExp(`^${code} `), 'checkbox');
  await press(t('picker.confirm', { count: 1 }));
  await waitForText(t('inventory.added', { count: 1 }));
}

const readInventorySummary = ({ page }) =>
  page.getByText(/ paints · \d+ bottles$/).textContent();

test("a kit manual's recipe is measured as 4 ml of paint plus thinner", async () => {
  const { page, press, fill, t } = await openFreshInstall();
  await press(t('kitRecipe.title'));
  await fill(t('kitRecipe.label'), 'XF-2:7 + XF-23:2 + XF-66:1');
  await press(t('kitRecipe.apply'));

  await press(t('drops.title'));
  await press(t('drops.ml'), 'radio');
  await fill(t('drops.amount.ml'), '4');
  await press('1:1', 'radio');

  const sheetText = await page.getByRole('dialog').textContent();
  expect(sheetText).toMatch(/XF-2\s*Flat White\s*56 drops/);
  expect(sheetText).toMatch(/XF-23\s*Light Blue\s*16 drops/);
  expect(sheetText).toMatch(/XF-66\s*Light Grey\s*8 drops/);
  expect(sheetText).toMatch(/Thinner\s*80 drops/);
});

test('over 100 bottles selected at once are stored after the purchase that they need', async () => {
  const paintCount = paints.filter(({ maker }) => maker === 'Italeri').length;
  const app = await openFreshInstall();
  const { page, openTab, press, fill, waitForText, t } = app;
  await openTab('myPaints');
  await press(t('inventory.add'));
  await fill(t('picker.searchLabel'), 'italeri');
  await waitForText(t('picker.resultCount', { count: paintCount }));

  await press(t('picker.selectAll'));
  await press(t('picker.confirm', { count: paintCount }));
  await buyFromPaywall(app);
  await waitForText(t('inventory.added', { count: paintCount }));
  await page.reload();
  await openTab('myPaints');

  expect(await readInventorySummary(app)).toBe(
    `${paintCount} paints · ${paintCount} bottles`,
  );
});

test('checking a bottle in a shop reports its quantity and changes nothing', async () => {
  const [barcode] = paints.find(({ id }) => id === PAINT_IDS.C1).barcodes;
  const app = await openApp('data=sample');
  const { page, openTab, press, fill, waitForText, t } = app;
  await openTab('myPaints');
  const initialSummary = await readInventorySummary(app);

  await press(t('inventory.scan'));
  await press(t('scanner.mode.check'), 'radio');
  await fill('Preview barcode', barcode);
  await page.keyboard.press('Enter');
  await waitForText(t('scanner.checked.owned', { count: 3 }));
  await press(t('scanner.done', { count: 1 }));

  expect(await readInventorySummary(app)).toBe(initialSummary);
});

describe('a purchase at a free limit completes the action', () => {
  test('saving a sixth custom color', async () => {
    const app = await openApp('data=limit');
    const { getControl, openTab, press, fill, waitForText, t } = app;
    await press(t('saveColor.title'));
    await fill(t('saveColor.name'), 'Canopy frame');
    await press(t('common.save'));

    await buyFromPaywall(app);
    await waitForText(t('saveColor.saved'));
    await openTab('lists');
    await press(t('lists.segment.customColors'), 'radio');

    expect(await getControl(/^Canopy frame/).isEnabled()).toBe(true);
  });

  test('adding an eleventh shopping item', async () => {
    const app = await openApp('data=limit');
    const { page, getControl, openTab, press, fill, t } = app;
    await openTab('lists');
    await press(t('shopping.pickerTitle'));
    await fill(t('picker.searchLabel'), 'C330');
    await press(/^C330 /, 'checkbox');
    await press(t('picker.confirm', { count: 1 }));

    await buyFromPaywall(app);
    await getControl(/^In the basket: C330 /, 'checkbox').waitFor();

    expect(await page.getByText(/^\d+ items$/).textContent()).toBe('11 items');
  });

  test('choosing recipes of four paints', async () => {
    const app = await openApp('data=limit');
    const { getControl, openTab, press, waitForText, t } = app;
    await openTab('search');
    await press(t('search.upToPremium', { count: 4 }), 'radio');

    await buyFromPaywall(app);
    await waitForText(t('search.upTo', { count: 4 }));

    expect(
      await getControl(t('search.upTo', { count: 4 }), 'radio').isChecked(),
    ).toBe(true);
  });

  test('unlocking the statistics', async () => {
    const app = await openApp('data=limit');
    const { getControl, openTab, press, t } = app;
    await openTab('lists');
    await press(t('lists.segment.statistics'), 'radio');
    await press(t('statistics.lockedAction'));

    await buyFromPaywall(app);
    await getControl('Category', 'heading').waitFor();

    expect(await getControl(t('statistics.lockedAction')).count()).toBe(0);
  });
});

test('a backup moves the paints to a new install', async () => {
  const oldInstall = await openFreshInstall();
  await addOwnedPaint(oldInstall, 'C33');
  await oldInstall.openTab('settings');
  const download = oldInstall.page.waitForEvent('download');
  await oldInstall.page.getByText(oldInstall.t('backup.export')).click();
  const backupPath = await (await download).path();

  const { page, getControl, openTab, press, waitForText, t } =
    await openFreshInstall();
  await openTab('settings');
  await press(t('backup.import'));
  const fileChooser = page.waitForEvent('filechooser');
  await press(t('backup.choose'));
  await (await fileChooser).setFiles(backupPath);
  await press(t('backup.replace.action'));
  await waitForText(t('backup.imported'));
  await page.reload();
  await openTab('myPaints');

  expect(await getControl(/^C33 /).textContent()).toContain('Flat Black');
});
