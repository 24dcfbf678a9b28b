function createScene(name, query, prepare) {
  return {
    name: `inventory-${name}`,
    query,
    async prepare(app) {
      await app.openTab('myPaints');
      await prepare?.(app);
    },
  };
}

const showGrid = ({ press, t }) => press(t('inventory.showGrid'));
const openSortSheet = ({ press, t }) =>
  press(t('inventory.sortButton', { sort: t('inventory.sort.maker') }));
const findRow = (page, code) =>
  page.getByRole('button', { name: new RegExp(`^${code} `) }).last();

async function swipeRow({ page }) {
  const { x, y, width, height } = await findRow(page, 'C3').boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

export const scenes = [
  createScene('empty', 'data=empty'),
  createScene('list', 'data=sample'),
  createScene('grid', 'data=sample', showGrid),
  createScene('sort', 'data=sample', openSortSheet),
  createScene('by-color', 'data=sample', async app => {
    await openSortSheet(app);
    await app.page
      .getByRole('radio', {
        name: app.t('inventory.sortDescription.colorFamily'),
      })
      .click();
  }),
  createScene('filters', 'data=sample', ({ press, t }) =>
    press(t('filters.open')),
  ),
  createScene('lookup', 'data=sample', ({ fill, t }) =>
    fill(t('picker.searchLabel'), 'grey'),
  ),
  createScene('no-match', 'data=sample', ({ fill, t }) =>
    fill(t('picker.searchLabel'), 'XF-85'),
  ),
  createScene('swipe', 'data=sample', swipeRow),
  createScene('delete', 'data=sample', async app => {
    await showGrid(app);
    await findRow(app.page, 'C3').click({ delay: 800 });
  }),
  createScene('ran-out', 'data=sample', ({ page }) =>
    page.locator('[role=button][aria-label*="C3 "]').first().click(),
  ),
  createScene('long-names', 'data=longNames'),
  createScene('long-names-grid', 'data=longNames', showGrid),
  createScene('large-grid', 'data=large&premium', showGrid),
];
