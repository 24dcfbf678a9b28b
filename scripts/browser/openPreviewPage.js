import { createI18n } from '../../src/utils/i18n/createI18n';

export const PHONE_VIEWPORTS = {
  320: { width: 320, height: 640 },
  390: { width: 390, height: 844 },
};

const SAFE_AREA_INSETS = { top: 40, bottom: 20 };
const TIMEOUT_MS = 45_000;
const BROWSER_LOCALES = {
  en: 'en-US',
  ja: 'ja-JP',
  ko: 'ko-KR',
  'zh-Hans': 'zh-CN',
  'zh-Hant': 'zh-TW',
};

// Libraries log these under react-native-web only.
const LIBRARY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /could not find scrollable ref/,
];

/**
 * Opens the preview in a new browser context, as a phone whose system language is `language`.
 * `problems` collects the console's warnings and errors.
 */
export async function openPreviewPage(
  browser,
  { url, query = '', language = 'en', deviceScaleFactor = 1 },
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORTS[390],
    locale: BROWSER_LOCALES[language],
    deviceScaleFactor,
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  const page = await context.newPage();

  const problems = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (
      isProblem &&
      !LIBRARY_WARNINGS.some(pattern => pattern.test(message.text()))
    ) {
      problems.push(message.text());
    }
  });

  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await page.goto(`${url}?${query}`);

  const { t } = createI18n(language);
  const getControl = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).last();

  return {
    page,
    problems,
    t,
    getControl,
    press: (name, role) => getControl(name, role).click(),
    fill: (name, text) => getControl(name, 'textbox').fill(text),
    openTab: tabKey => getControl(t(`tabs.${tabKey}`), 'tab').click(),
    waitForText: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    close: () => context.close(),
  };
}
