async function openSegment({ openTab, press, t }, segment) {
  await openTab('lists');
  await press(t(`lists.segment.${segment}`), 'radio');
}

async function openCustomColor(app, name) {
  await openSegment(app, 'customColors');
  await app.page.getByRole('button', { name }).click();
  await app.waitForText(app.t('customColors.ingredients'));
}

function createSegmentScene(name, segment, query) {
  return {
    name: `lists-${name}`,
    query,
    prepare: app => openSegment(app, segment),
  };
}

export const scenes = [
  createSegmentScene('shopping', 'shopping', 'data=sample'),
  createSegmentScene('shopping-empty', 'shopping', 'data=empty'),
  createSegmentScene('shopping-limit', 'shopping', 'data=limit'),
  createSegmentScene('shopping-long-names', 'shopping', 'data=longNames'),
  {
    name: 'lists-shopping-controls',
    query: 'data=sample',
    async prepare(app) {
      await app.openTab('lists');
      await app.page
        .getByRole('button', { name: 'C6 ', expanded: false })
        .last()
        .click();
    },
  },
  {
    name: 'lists-shopping-bought',
    query: 'data=sample',
    async prepare({ openTab, press, t, waitForText }) {
      await openTab('lists');
      await press(t('shopping.markCheckedBought', { count: 1 }));
      await waitForText(t('shopping.bought', { count: 1 }));
    },
  },
  createSegmentScene('colors', 'customColors', 'data=sample'),
  createSegmentScene('colors-empty', 'customColors', 'data=empty'),
  createSegmentScene('colors-long-names', 'customColors', 'data=longNames'),
  {
    name: 'lists-color',
    query: 'data=sample',
    prepare: app => openCustomColor(app, 'Zaku green'),
  },
  {
    name: 'lists-color-long-name',
    query: 'data=longNames',
    prepare: app => openCustomColor(app, 'Late-war'),
  },
  {
    name: 'lists-color-target',
    query: 'data=sample',
    prepare: app => openCustomColor(app, 'Bf 109'),
  },
  {
    name: 'lists-color-note',
    query: 'data=sample',
    async prepare(app) {
      await openCustomColor(app, 'Bf 109');
      await app.getControl(app.t('customColors.delete')).focus();
    },
  },
  {
    name: 'lists-color-rename-error',
    query: 'data=sample',
    async prepare(app) {
      await openCustomColor(app, 'Zaku green');
      await app.press(app.t('customColors.rename'));
      await app.fill(app.t('saveColor.name'), '');
    },
  },
  createSegmentScene('statistics', 'statistics', 'data=sample&premium'),
  createSegmentScene('statistics-empty', 'statistics', 'data=empty'),
  createSegmentScene('statistics-free', 'statistics', 'data=sample'),
  createSegmentScene('statistics-large', 'statistics', 'data=large&premium'),
  {
    name: 'lists-statistics-switched',
    query: 'data=large&premium',
    async prepare(app) {
      const { press, t } = app;
      await openSegment(app, 'statistics');
      await press(
        t('statistics.showAs.bar', {
          title: t('statistics.dimension.colorFamily'),
        }),
      );
      await press(
        t('statistics.showAs.donut', {
          title: t('statistics.dimension.maker'),
        }),
      );
    },
  },
];
