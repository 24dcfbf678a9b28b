const getSlotControl = (page, role, code) =>
  page.getByRole(role, { name: new RegExp(`\\b${code} `) });

async function loadKitRecipe({ page, t, press, fill }, text) {
  await press(t('kitRecipe.title'));
  await fill(t('kitRecipe.label'), text);
  await press(t('kitRecipe.apply'));
  await page.getByText(t('mix.opened')).waitFor();
  await page.getByText(t('mix.opened')).waitFor({ state: 'hidden' });
}

const loadThreePaints = app => loadKitRecipe(app, 'C39 60% + C6 15% + C1 25%');

async function openLongNamedColor({ page, t, press, openTab }) {
  await openTab('lists');
  await page.getByRole('radio').nth(1).click();
  await page
    .getByText('Late-war underside')
    .filter({ visible: true })
    .first()
    .click();
  await press(t('common.openInMix'));
}

export const scenes = [
  {
    name: 'mix-initial',
    query: 'data=empty',
    prepare: ({ t, waitForText }) => waitForText(t('mix.closePaints')),
  },
  {
    name: 'mix-three-paints',
    query: 'data=sample',
    async prepare(app) {
      await loadThreePaints(app);
      await getSlotControl(app.page, 'checkbox', 'C39').click();
    },
  },
  {
    name: 'mix-long-names',
    query: 'data=longNames',
    prepare: openLongNamedColor,
  },
  { name: 'mix-unknown-paint', query: 'data=unknownMixPaint' },
  {
    name: 'mix-warning',
    query: 'data=sample',
    async prepare(app) {
      await loadKitRecipe(app, 'C1:1 + 70.950:1');
      await app
        .getControl(app.t('common.makeWithMyPaints'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'mix-close-paints',
    query: 'data=sample',
    prepare: ({ page }) => page.getByText(/ΔE/).nth(4).scrollIntoViewIfNeeded(),
  },
  {
    name: 'mix-percent-error',
    query: 'data=empty',
    prepare: ({ page }) => getSlotControl(page, 'textbox', 'XF-23').fill('120'),
  },
  {
    name: 'mix-slot-menu',
    query: 'data=empty',
    prepare: ({ page }) =>
      getSlotControl(page, 'button', 'XF-23').last().click(),
  },
  {
    name: 'mix-parts',
    query: 'data=empty',
    async prepare({ t, press, fill }) {
      await press(t('mix.parts.chip'));
      await fill(t('mix.parts.label'), '5:2');
    },
  },
  {
    name: 'mix-preset-removal',
    query: 'data=empty',
    async prepare(app) {
      await loadThreePaints(app);
      await app.press('2:1');
    },
  },
  {
    name: 'mix-save',
    query: 'data=sample',
    prepare: ({ t, press }) => press(t('saveColor.title')),
  },
  {
    name: 'mix-update',
    query: 'data=longNames',
    async prepare(app) {
      await openLongNamedColor(app);
      await app.page.getByRole('textbox').first().fill('90');
      await app.press(app.t('saveColor.title'));
    },
  },
  {
    name: 'mix-drops',
    query: 'data=sample',
    async prepare(app) {
      await loadThreePaints(app);
      await app.press(app.t('drops.title'));
      await app.press('1:1', 'radio');
    },
  },
  {
    name: 'mix-drops-rounding',
    query: 'data=empty',
    async prepare(app) {
      await loadKitRecipe(app, 'C1 99% + C2 1%');
      await app.press(app.t('drops.title'));
    },
  },
  {
    name: 'mix-drops-error',
    query: 'data=empty',
    async prepare({ t, press, fill }) {
      await press(t('drops.title'));
      await press(t('drops.ml'), 'radio');
      await fill(t('drops.amount.ml'), '75');
    },
  },
];
