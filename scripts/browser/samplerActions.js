export async function openSampler({ openTab, press, t }) {
  await openTab('search');
  await press(t('search.targetKind.image'), 'radio');
  await press(t('search.choose.image'));
}

/** Presses the button that opens the file chooser, and answers it with `buffer`. */
export async function supplyImageFile({ page, press }, buttonName, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'photo',
    mimeType: 'application/octet-stream',
    buffer,
  });
}

/** Converts fractions of the image's width and height to page coordinates, at the current zoom. */
export async function getImagePoint({ page }, fractionX, fractionY) {
  const { x, y, width, height } = await page
    .getByTestId('sampler-stage')
    .locator('img')
    .boundingBox();
  return { x: x + width * fractionX, y: y + height * fractionY };
}

export async function tapImage(app, fractionX, fractionY) {
  const { x, y } = await getImagePoint(app, fractionX, fractionY);
  await app.page.mouse.click(x, y);
}
