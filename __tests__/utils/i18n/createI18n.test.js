import { LANGUAGES } from '../../../src/utils/i18n/languages';
import {
  listPlaceholders,
  readStrings,
  removePluralSuffix,
} from '../../support/localeStrings';

const nativePluralRules = Intl.PluralRules;
let createI18n;

// Hermes has no Intl.PluralRules, so the module loads without it here too.
beforeAll(() => {
  delete Intl.PluralRules;
  ({ createI18n } = require('../../../src/utils/i18n/createI18n'));
});

afterAll(() => {
  Intl.PluralRules = nativePluralRules;
});

test.each([
  ['en', 0, '0 bottles'],
  ['en', 1, '1 bottle'],
  ['en', 1200, '1,200 bottles'],
  ['ja', 1, '1本'],
  ['ja', 1200, '1,200本'],
  ['ko', 1, '1병'],
  ['zh-Hans', 1, '1 瓶'],
  ['zh-Hant', 1, '1 瓶'],
])('%s formats a count of %d as %j', (language, count, expectedText) => {
  const { t } = createI18n(language);

  expect(t('inventory.bottleCount', { count })).toBe(expectedText);
});

test.each([
  ['en', 'March 5, 2027'],
  ['ja', '2027年3月5日'],
  ['ko', '2027년 3월 5일'],
  ['zh-Hans', '2027年3月5日'],
  ['zh-Hant', '2027年3月5日'],
])('%s formats a date as %j', (language, expectedText) => {
  const { t } = createI18n(language);

  expect(t('backup.exportedAt', { date: new Date(2027, 2, 5, 12) })).toContain(
    expectedText,
  );
});

describe.each(LANGUAGES)('user text in %s', language => {
  // A placeholder without a format takes text, such as a name that a user typed.
  const listTextPlaceholders = text =>
    listPlaceholders(text).filter(placeholder => !placeholder.includes(','));

  test.each([
    '{{count}}',
    '{{count, number}}',
    '{{- name}}',
    '{{otherTerm}} {{paint}} {{second}}',
    '{{',
    '$t(common.save)',
    '$t(',
    "$& $1 $$ $' $`",
    '<b>Black & "White"</b>',
  ])('%j is shown literally in every text placeholder', userText => {
    const { t } = createI18n(language);

    const alteredKeys = Array.from(readStrings(language))
      .filter(([key, text]) => {
        const names = listTextPlaceholders(text);
        const translateWith = value =>
          t(removePluralSuffix(key), {
            count: key.endsWith('_one') ? 1 : 2,
            date: new Date(0),
            ...Object.fromEntries(names.map(name => [name, value])),
          });
        const expectedText = translateWith('@').split('@').join(userText);
        return translateWith(userText) !== expectedText;
      })
      .map(([key]) => key);

    expect(alteredKeys).toEqual([]);
  });
});
