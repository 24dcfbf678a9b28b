import { setUpBrowser } from '../support/setUpBrowser';

const openApp = setUpBrowser();

test('a swipe reveals Delete, which removes the paint after confirmation', async () => {
  const { page, press, openTab, waitForText } = await openApp('data=sample');
  await openTab('myPaints');
  const row = page.getByRole('button', { name: /^C3 Red/ });
  const { x, y, width, height } = await row.boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByText('Delete', { exact: true }).nth(2).click();
  await press('Delete');
  await waitForText('Deleted C3 Red');

  expect(await row.count()).toBe(0);
});

test('the stepper does not move when its paint runs out on a narrow screen', async () => {
  const { page, getControl, openTab, waitForText } =
    await openApp('data=sample');
  await page.setViewportSize({ width: 320, height: 640 });
  await openTab('myPaints');
  const decreaseButton = getControl('Decrease bottles of C2 Black');
  await decreaseButton.hover();
  const initialBox = await decreaseButton.boundingBox();

  await decreaseButton.click();
  await waitForText('C2 Black is out');

  expect(await decreaseButton.boundingBox()).toEqual(initialBox);
});
