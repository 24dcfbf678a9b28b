import paints from '../../assets/catalog.json';
import { createCatalog } from '../../src/utils/catalog/createCatalog';
import { LANGUAGES } from '../../src/utils/i18n/languages';
import { parseKitRecipe } from '../../src/utils/kitRecipe/parseKitRecipe';
import { resolveTerms } from '../../src/utils/kitRecipe/resolveTerms';
import {
  listPlaceholders,
  readStrings,
  removePluralSuffix,
} from '../support/localeStrings';

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');

// Names, units, file formats and backup field names that no language translates.
const UNTRANSLATED_WORDS = new Set([
  ...['Tintbench', 'Acrysion', 'App'],
  ...['HEX', 'RGB', 'FS', 'RAL', 'RLM', 'BS', 'ANA'],
  ...['ml', 'MB', 'JSON', 'UTF', 'JPEG', 'PNG'],
  ...['name', 'quantity'],
]);

const englishStrings = readStrings('en');
const catalog = createCatalog(paints);

function listLatinWords(text) {
  const prose = text.replace(/\{\{.+?\}\}|#[0-9A-F]{6}/g, '');
  return prose.match(/[A-Za-z]{2,}/g) ?? [];
}

test('every English plural has both forms, with the same placeholders', () => {
  const listForms = suffix =>
    Array.from(englishStrings)
      .filter(([key]) => key.endsWith(suffix))
      .map(([key, text]) => [removePluralSuffix(key), listPlaceholders(text)]);

  expect(new Map(listForms('_one'))).toEqual(new Map(listForms('_other')));
});

test('English uses curly quotes and the ellipsis character', () => {
  const texts = Array.from(englishStrings.values());

  expect(texts.filter(text => /['"]|\.\.\./.test(text))).toEqual([]);
});

describe.each(TRANSLATED_LANGUAGES)('%s', language => {
  const strings = readStrings(language);

  test('has every English key except the singular forms, and no other', () => {
    const expectedKeys = Array.from(englishStrings.keys()).filter(
      key => !key.endsWith('_one'),
    );

    expect(Array.from(strings.keys()).sort()).toEqual(expectedKeys.sort());
  });

  test('has the same placeholders and formats as English', () => {
    const keys = Array.from(strings.keys());
    const mapPlaceholders = source =>
      Object.fromEntries(
        keys.map(key => [key, listPlaceholders(source.get(key) ?? '')]),
      );

    expect(mapPlaceholders(strings)).toEqual(mapPlaceholders(englishStrings));
  });

  test('has no empty string', () => {
    expect(Array.from(strings).filter(([, text]) => text === '')).toEqual([]);
  });

  test('leaves no word in English', () => {
    const untranslatedEntries = Array.from(strings).filter(([, text]) =>
      listLatinWords(text).some(word => !UNTRANSLATED_WORDS.has(word)),
    );

    expect(untranslatedEntries).toEqual([]);
  });
});

test('no Korean particle after a placeholder depends on its final consonant', () => {
  const variableParticle = /\}\}’?(은|는|이|가|을|를|과|와|으로|로)[ .,]/;

  expect(
    Array.from(readStrings('ko')).filter(([, text]) =>
      variableParticle.test(text),
    ),
  ).toEqual([]);
});

test.each([
  ['en', ['C1 85', 'C13 10', 'C5 5']],
  ['ja', ['C1 85', 'C13 10', 'C5 5']],
  ['ko', ['C1 90', 'C5 10']],
  ['zh-Hans', ['C1 85', 'C13 10', 'C5 5']],
  ['zh-Hant', ['C1 85', 'C13 10', 'C5 5']],
])('the %s kit recipe example resolves to %j', (language, expectedTerms) => {
  const example = readStrings(language).get('kitRecipe.namedExample');

  const terms = resolveTerms(parseKitRecipe(example).terms, {
    catalog,
    ownedPaintIds: new Set(),
  });

  expect(terms.map(({ paint, percent }) => `${paint.code} ${percent}`)).toEqual(
    expectedTerms,
  );
});
