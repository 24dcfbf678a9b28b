import { launchChromium } from '../../scripts/browser/launchChromium';
import { openPreviewPage } from '../../scripts/browser/openPreviewPage';

/**
 * Registers Chromium's lifecycle for a test file, and returns `openApp(query, options)`.
 * A console warning or error fails the test that caused it.
 */
export function setUpBrowser() {
  let browser;
  const apps = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });

  afterEach(async () => {
    const finishedApps = apps.splice(0);
    await Promise.all(finishedApps.map(app => app.close()));
    const problems = finishedApps.flatMap(app => app.problems);
    if (problems.length > 0) {
      throw new Error(
        `The preview's console reported:\n${problems.join('\n')}`,
      );
    }
  });

  afterAll(() => browser.close());

  return async function openApp(query = 'data=empty', options = {}) {
    const app = await openPreviewPage(browser, {
      url: process.env.PREVIEW_URL,
      query,
      ...options,
    });
    apps.push(app);
    return app;
  };
}
