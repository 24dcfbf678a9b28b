import { searchPicker } from './picker';

async function openOwnedPaint({ page, openTab }, name) {
  await openTab('myPaints');
  await page.getByRole('button', { name }).first().click();
}

async function openCatalogPaint(app, query) {
  await searchPicker(app, query);
  await app.page.getByRole('button', { name: query }).first().click();
}

async function openNewPaintForm(app) {
  await searchPicker(app, 'ALC-101');
  await app.waitForText(app.t('picker.noMatchTitle'));
  await app.press(app.t('picker.createPaint'));
}

async function openUserPaint(app) {
  await app.openTab('myPaints');
  await app.fill(app.t('picker.searchLabel'), 'JAR');
  await openOwnedPaint(app, /^JAR-/);
}

export const scenes = [
  {
    name: 'detail-owned',
    query: 'data=sample',
    prepare: app => openOwnedPaint(app, /^C1 /),
  },
  {
    name: 'detail-end',
    query: 'data=sample',
    async prepare(app) {
      await openOwnedPaint(app, /^C1 /);
      await app
        .getControl(app.t('paintDetail.remove'))
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail-unowned',
    query: 'data=sample',
    prepare: app => openCatalogPaint(app, 'XF-19'),
  },
  {
    name: 'detail-colorless',
    query: 'data=sample',
    prepare: app => openCatalogPaint(app, 'X-20A'),
  },
  {
    name: 'detail-user-paint',
    query: 'data=longNames',
    prepare: openUserPaint,
  },
  {
    name: 'detail-unknown',
    query: 'data=longNames',
    prepare: app =>
      openOwnedPaint(app, new RegExp(`^${app.t('paint.unknownName')}`)),
  },
  {
    name: 'detail-delete',
    query: 'data=longNames',
    async prepare(app) {
      await openUserPaint(app);
      await app.press(app.t('userPaint.delete'));
    },
  },
  {
    name: 'user-paint-errors',
    query: 'data=sample',
    async prepare(app) {
      await openNewPaintForm(app);
      await app.fill(app.t('userPaint.color'), '12GG00');
      await app.press(app.t('userPaint.create'));
    },
  },
  {
    name: 'user-paint-similar',
    query: 'data=sample',
    async prepare(app) {
      await openNewPaintForm(app);
      await app.press(app.t('userPaint.copyColor'));
      await app.page.getByRole('button', { name: /^C3 / }).first().click();
    },
  },
  {
    name: 'user-paint-edit',
    query: 'data=longNames',
    async prepare(app) {
      await openUserPaint(app);
      await app.press(app.t('userPaint.editTitle'));
    },
  },
];
