const pressRow = ({ page, t }, key) =>
  page.getByRole('button', { name: t(key) }).click();

function createScene(name, query, prepare) {
  return {
    name: `settings-${name}`,
    query,
    async prepare(app) {
      await app.openTab('settings');
      await prepare?.(app);
    },
  };
}

export const scenes = [
  {
    name: 'settings-first-launch',
    query: '',
    prepare: ({ waitForText, t }) => waitForText(t('notice.welcome')),
  },
  createScene('free', 'data=sample'),
  createScene('premium', 'data=sample&premium'),
  createScene('offline', 'data=sample&failure=offline', ({ press, t }) =>
    press(t('purchase.buy')),
  ),
  createScene('about', 'data=sample', ({ page, t }) =>
    page
      .getByText(t('settings.version'), { exact: true })
      .scrollIntoViewIfNeeded(),
  ),
  createScene('language', 'data=sample', app =>
    pressRow(app, 'settings.language'),
  ),
  createScene('theme', 'data=sample', app => pressRow(app, 'settings.theme')),
  createScene('drop-volume-error', 'data=sample', async app => {
    await pressRow(app, 'settings.dropVolume');
    await app.fill(app.t('settings.dropVolumeField'), '0.5');
  }),
  createScene('delete-all', 'data=sample', app =>
    pressRow(app, 'settings.deleteAll'),
  ),
  createScene('credits', 'data=sample', async app => {
    await pressRow(app, 'credits.title');
    await app.page.getByRole('button', { name: 'colorack' }).click();
  }),
];
