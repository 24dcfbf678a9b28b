import { getLocales } from 'react-native-localize';

export function createLocaleService() {
  return {
    /** Returns the device's BCP 47 tags, most preferred first. */
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  };
}
