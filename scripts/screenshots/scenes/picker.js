async function openMultiplePicker({ openTab, press, t }) {
  await openTab('myPaints');
  await press(t('inventory.add'));
}

export async function searchPicker(app, query) {
  await openMultiplePicker(app);
  await app.fill(app.t('picker.searchLabel'), query);
}

async function selectTwoPaints(app) {
  await searchPicker(app, 'xf6');
  await app.press(app.t('filters.name.makers'));
  await app.press('Tamiya', 'checkbox');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('common.close') })
    .click();
  await app.page
    .getByRole('checkbox', { name: /^XF-6 / })
    .first()
    .click();
  await app.page
    .getByRole('checkbox', { name: /^XF-61 / })
    .first()
    .click();
}

export const scenes = [
  {
    name: 'picker-single',
    query: 'data=sample',
    prepare: ({ press, t }) => press(t('mix.addPaint')),
  },
  { name: 'picker-multiple', query: 'data=sample', prepare: selectTwoPaints },
  {
    name: 'picker-selected',
    query: 'data=sample',
    async prepare(app) {
      await selectTwoPaints(app);
      await app.press(app.t('filters.selected'), 'checkbox');
    },
  },
  {
    name: 'picker-required-count',
    query: 'data=sample',
    async prepare({ page, press }) {
      await press('1:1:1:1');
      await page.getByRole('checkbox', { name: /^C2 / }).click();
    },
  },
  {
    name: 'picker-over-limit',
    query: 'data=sample',
    async prepare(app) {
      await searchPicker(app, 'rlm 7');
      await app.press(app.t('picker.selectAll'));
    },
  },
  {
    name: 'picker-discard',
    query: 'data=sample',
    async prepare(app) {
      await searchPicker(app, 'xf6');
      await app.press(app.t('picker.selectAll'));
      await app.press(app.t('common.close'));
    },
  },
  {
    name: 'picker-filters',
    query: 'data=sample',
    async prepare(app) {
      await openMultiplePicker(app);
      await app.press(app.t('filters.open'));
    },
  },
  {
    name: 'picker-ranges',
    query: 'data=sample',
    async prepare(app) {
      await openMultiplePicker(app);
      await app.press(app.t('filters.name.ranges'));
      await app.press('Mr. Color', 'checkbox');
    },
  },
  {
    name: 'picker-no-match',
    query: 'data=sample',
    async prepare(app) {
      await searchPicker(app, 'ALC-101');
      await app.waitForText(app.t('picker.noMatchTitle'));
    },
  },
  {
    name: 'picker-no-match-filtered',
    query: 'data=sample',
    async prepare(app) {
      await searchPicker(app, 'rlm 02');
      await app.press(app.t('filters.owned'), 'checkbox');
    },
  },
];
