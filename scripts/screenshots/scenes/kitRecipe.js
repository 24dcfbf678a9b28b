function createScene(state, text, finish) {
  return {
    name: `kit-recipe-${state}`,
    query: 'data=sample',
    async prepare(app) {
      await app.press(app.t('kitRecipe.title'));
      await app.fill(app.t('kitRecipe.label'), text);
      await finish(app);
    },
  };
}

const waitForTerms = ({ t, waitForText }) =>
  waitForText(t('kitRecipe.understood'));

export const scenes = [
  createScene('empty', '', ({ t, waitForText }) =>
    waitForText(t('kitRecipe.examples')),
  ),
  createScene('understood', 'XF-2:7 + XF-23:2 + XF-66:1', waitForTerms),
  createScene(
    'unknown-paint',
    'ホワイト(90%)＋C999(10%)＋ブルー(少量)',
    waitForTerms,
  ),
  createScene('wrong-total', 'C1 85% + C13 10%', ({ page }) =>
    page.getByRole('alert').waitFor(),
  ),
  createScene('candidates', 'XF-2:7 + XF-23:3', ({ page }) =>
    page.getByRole('button', { name: /XF-2:7/ }).click(),
  ),
];
