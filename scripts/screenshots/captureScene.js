import path from 'node:path';
import { openPreviewPage, PHONE_VIEWPORTS } from '../browser/openPreviewPage';

const ANIMATION_WAIT_MS = 700;

async function captureVariants(
  page,
  sceneName,
  { language, themes, widths, outputDirectory },
) {
  for (const width of widths) {
    await page.setViewportSize(PHONE_VIEWPORTS[width]);

    await page.waitForTimeout(ANIMATION_WAIT_MS);
    for (const theme of themes) {
      await page.emulateMedia({ colorScheme: theme });
      await page.evaluate(
        'new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
      );
      await page.screenshot({
        path: path.join(
          outputDirectory,
          language,
          `${sceneName}.${width}.${theme}.png`,
        ),
      });
    }
  }
}

/** Saves one scene at each width and in each theme. Resolves to the problems that it met. */
export async function captureScene(browser, scene, settings) {
  const app = await openPreviewPage(browser, {
    ...settings,
    query: `${scene.query ?? ''}&textScale=${settings.textScale}`,
  });
  try {
    await app.page.locator('#status').waitFor({ state: 'detached' });
    await scene.prepare?.(app);
  } catch (error) {
    app.problems.push(error.message);
  }
  await captureVariants(app.page, scene.name, settings);
  await app.close();
  return app.problems.filter(problem => !scene.expectedProblem?.test(problem));
}
