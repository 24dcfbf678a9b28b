async function selectTargetKind({ openTab, press, t }, targetKind) {
  await openTab('search');
  await press(t(`search.targetKind.${targetKind}`), 'radio');
}

async function enterColor(app, text) {
  await app.openTab('search');
  await app.fill(app.t('search.colorLabel'), text);
}

async function openStandardPicker(app) {
  await selectTargetKind(app, 'standard');
  await app.press(app.t('search.choose.standard'));
}

async function chooseStandard(app) {
  await openStandardPicker(app);
  await app.fill(app.t('standards.searchLabel'), 'rlm76');
  await app.press('RLM 76');
}

async function searchOwnedPaints(app) {
  await chooseStandard(app);
  await app.page.getByRole('switch').click();
  await app.press(app.t('search.start'));
}

async function searchColor(app, text = '#7A2E8C') {
  await enterColor(app, text);
  await app.press(app.t('search.start'));
}

export const scenes = [
  {
    name: 'search-empty',
    query: 'data=empty',
    prepare: app => app.openTab('search'),
  },
  {
    name: 'search-hex',
    query: 'data=sample',
    prepare: app => enterColor(app, '1A2B3C'),
  },
  {
    name: 'search-hex-invalid',
    query: 'data=sample',
    prepare: app => enterColor(app, '12GG00'),
  },
  {
    name: 'search-image-empty',
    query: 'data=sample',
    prepare: app => selectTargetKind(app, 'image'),
  },
  {
    name: 'search-paint',
    query: 'data=sample&premium',
    async prepare(app) {
      await selectTargetKind(app, 'paint');
      await app.press(app.t('search.choose.paint'));
      await app.fill(app.t('picker.searchLabel'), 'c117');
      await app.page.getByRole('button', { name: /^C117/ }).first().click();
    },
  },
  { name: 'search-standard', query: 'data=sample', prepare: chooseStandard },
  {
    name: 'search-makers',
    query: 'data=sample',
    async prepare({ openTab, page, t }) {
      await openTab('search');
      await page.getByText(t('search.makers'), { exact: true }).click();
    },
  },
  {
    name: 'search-standard-picker',
    query: 'data=sample',
    prepare: openStandardPicker,
  },
  {
    name: 'search-standard-no-match',
    query: 'data=sample',
    async prepare(app) {
      await openStandardPicker(app);
      await app.fill(app.t('standards.searchLabel'), 'rlm 99');
    },
  },
  { name: 'results-owned', query: 'data=sample', prepare: searchOwnedPaints },
  { name: 'results-catalog', query: 'data=sample', prepare: searchColor },
  {
    name: 'results-bottles',
    query: 'data=sample',
    async prepare(app) {
      await searchOwnedPaints(app);
      await app.page
        .getByText(app.t('results.soldAs', { standard: 'RLM 76' }))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'results-owned-match',
    query: 'data=sample',
    prepare: app => searchColor(app, '#92B4AC'),
  },
  { name: 'results-empty', query: 'data=empty', prepare: searchOwnedPaints },
  {
    name: 'results-searching',
    query: 'data=sample&failure=searchStalled',
    prepare: searchColor,
  },
  {
    name: 'results-stopped',
    query: 'data=sample&failure=searchStalled',
    async prepare(app) {
      await searchColor(app);
      await app.press(app.t('common.cancel'));
    },
  },
  {
    name: 'results-failed',
    query: 'data=sample&failure=search',
    prepare: searchColor,
  },
];
