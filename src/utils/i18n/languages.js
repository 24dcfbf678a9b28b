export const DEFAULT_LANGUAGE = 'en';

/** Each language's name for itself, by language tag. */
export const LANGUAGE_NAMES = {
  ja: '日本語',
  en: 'English',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

function toLanguage(languageTag) {
  const [languageCode, ...subtags] = languageTag.split('-');
  if (languageCode !== 'zh') {
    return languageCode;
  }
  // An explicit script outranks the region: zh-Hans-HK is Simplified.
  const isTraditional =
    !subtags.includes('Hans') &&
    subtags.some(subtag => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language among the device's BCP 47 tags. */
export function resolveLanguage(deviceLanguageTags) {
  return (
    deviceLanguageTags
      .map(toLanguage)
      .find(language => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE
  );
}
