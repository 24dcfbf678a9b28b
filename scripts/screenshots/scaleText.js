/** Imitates the phone's text size setting, which a browser does not have. */
export async function scaleText(page, textScale) {
  if (textScale === 1) {
    return;
  }
  await page.evaluate(scale => {
    // Tab labels and headers cap their own scale on the phone.
    const cappedSelector = '[role=tab] *, [data-is-scaled]';
    const elements = Array.from(
      document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea'),
    ).filter(element => !element.matches(cappedSelector));
    const sizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    });
    elements.forEach((element, index) => {
      const { fontSize, lineHeight } = sizes[index];
      const elementScale = fontSize >= 30 ? Math.min(scale, 1.4) : scale;
      element.style.fontSize = `${fontSize * elementScale}px`;
      element.style.lineHeight = `${lineHeight * elementScale}px`;
      element.dataset.isScaled = 'true';
    });
  }, textScale);
}
