// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from '../../../assets/locales/en.json';
import ja from '../../../assets/locales/ja.json';
import ko from '../../../assets/locales/ko.json';
import zhHans from '../../../assets/locales/zh-Hans.json';
import zhHant from '../../../assets/locales/zh-Hant.json';
import { DEFAULT_LANGUAGE } from './languages';

const RESOURCES = {
  en: { translation: en },
  ja: { translation: ja },
  ko: { translation: ko },
  'zh-Hans': { translation: zhHans },
  'zh-Hant': { translation: zhHant },
};

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: RESOURCES,
    // React Native renders plain text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
