import { resolveLanguage } from '../../../src/utils/i18n/languages';

test.each([
  ['ja-JP', 'ja'],
  ['en-GB', 'en'],
  ['ko-KR', 'ko'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-SG', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
])('a device set to %s gets %s', (languageTag, expectedLanguage) => {
  expect(resolveLanguage([languageTag])).toBe(expectedLanguage);
});

test('uses the first supported language among the preferences', () => {
  expect(resolveLanguage(['de-DE', 'ko-KR', 'en-US'])).toBe('ko');
});

test('falls back to English', () => {
  expect(resolveLanguage(['de-DE'])).toBe('en');
});
