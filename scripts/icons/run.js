import { launchChromium } from '../browser/launchChromium';
import { drawIconSvg } from './drawIconSvg';
import { ICON_FILES } from './iconFiles';

async function renderIcons() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { path, ...iconOptions } of ICON_FILES) {
      await page.setContent(drawIconSvg(iconOptions));
      await page.locator('svg').screenshot({ path, omitBackground: true });
      console.log(path);
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
