import { setUpBrowser } from '../support/setUpBrowser';

const THUMB_SIZE = 26;
const openApp = setUpBrowser();

/** Returns the page coordinates of `percent` on the first slider. */
async function getSliderPoint(page, percent) {
  const { x, y, width, height } = await page
    .getByRole('slider')
    .first()
    .boundingBox();
  return {
    x: x + THUMB_SIZE / 2 + ((width - THUMB_SIZE) * percent) / 100,
    y: y + height / 2,
  };
}

function getPercents(page) {
  return page
    .getByRole('slider')
    .evaluateAll(sliders => sliders.map(slider => Number(slider.ariaValueNow)));
}

test('dragging a thumb with the pointer rebalances three paints', async () => {
  const { page, press, fill, waitForText } = await openApp();
  await press('1:1:1');
  await fill('Code or name', 'C3');
  await page.getByRole('checkbox', { name: /^C3 Red/ }).click();
  await press('Add 1 paint');
  await page.getByRole('slider').nth(2).hover();
  const start = await getSliderPoint(page, 33);
  const end = await getSliderPoint(page, 60);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 20 });
  await page.mouse.up();
  await page.locator('[role=slider][aria-valuenow="60"]').waitFor();
  await waitForText('Close paints');

  expect(await getPercents(page)).toEqual([60, 20, 20]);
});

test('a vertical swipe that starts on a slider scrolls and keeps the ratio', async () => {
  const { page, waitForText } = await openApp();
  await waitForText('Close paints');
  const start = await getSliderPoint(page, 20);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTouchEmulationEnabled', { enabled: true });

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  for (let distance = 10; distance <= 100; distance += 10) {
    const touchPoints = [{ x: start.x, y: start.y - distance }];
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  expect((await getSliderPoint(page, 20)).y).toBeLessThan(start.y);
  expect(await getPercents(page)).toEqual([67, 33]);
});

test('a typed percent is measured in drops and saved as a custom color', async () => {
  const { page, press, fill, openTab, getControl, waitForText } =
    await openApp();

  await fill('Percent of XF-23 Light Blue', '80');
  await page.keyboard.press('Enter');
  await press('Drops');
  await fill('Paint before thinner (drops)', '30');
  await waitForText('24 drops');
  await press('Close');
  await press('Save as custom color');
  await fill('Name', 'Cockpit sage');
  await press('Save');
  await openTab('lists');
  await getControl('Custom colors', 'radio').click();

  expect(await page.getByText('Cockpit sage').textContent()).toBe(
    'Cockpit sage',
  );
});

test('"Make it with my paints" finds recipes of owned paints', async () => {
  const { page, press, getControl } = await openApp('data=sample');

  await press('Make it with my paints');
  await getControl('Open in Mix').waitFor();

  expect(await page.getByText('Missing', { exact: true }).count()).toBe(0);
});
