import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('a recipe pasted from a Japanese manual opens in Mix', async () => {
  const { page, press, fill, getControl } = await openApp();

  await press('Kit recipe');
  await fill(
    'What the manual says',
    'ホワイト(85%)＋\nニュートラルグレー(10%)＋\nブルー(5%)',
  );
  await press('Use this mix');
  await getControl('Ratio of C5 Blue', 'slider').waitFor();

  const slots = await page
    .getByRole('slider')
    .evaluateAll(sliders =>
      sliders.map(slider => slider.ariaLabel + ': ' + slider.ariaValueNow),
    );
  expect(slots).toEqual([
    'Ratio of C1 White: 85',
    'Ratio of C13 Neutral Gray: 10',
    'Ratio of C5 Blue: 5',
  ]);
});
