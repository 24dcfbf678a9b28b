import { COLOR_FAMILY_KEYWORDS } from '../catalog/lookup/keywords';

const HANGUL = /[가-힣]/;
const SPACE_BETWEEN_HANGUL = /([가-힣]) (?=[가-힣])/g;

// Korean manuals transliterate paint names. Each list starts with the word that the catalog uses.
const WORD_LISTS = [
  ...Object.values(COLOR_FAMILY_KEYWORDS),
  'neutral 뉴트럴 뉴트랄',
  'light 라이트',
  'dark 다크',
  'medium 미디엄 미디움',
  'flat 플랫',
  'navy 네이비',
  'sky 스카이',
  'cobalt 코발트',
  'midnight 미드나이트 미드나잇',
  'shine 샤인',
  'wine 와인',
  'character 캐릭터',
  'olive 올리브',
  'drab 드랍 드랩',
  'khaki 카키',
  'mahogany 마호가니',
  'pink 핑크',
  'yellow 옐로',
  'silver 실버',
  'gold 골드',
  // Mr. Color's English names for these two differ from the Japanese ones.
  'インディブルー 인디블루',
  'モンザレッド 몬자레드',
];

const TRANSLATIONS = new Map(
  WORD_LISTS.flatMap(wordList => {
    const [translation, ...words] = wordList.split(' ');
    return words
      .filter(word => HANGUL.test(word))
      .map(word => [word, translation]);
  }),
);
// The longest word matches first, because spacing varies and is removed.
const KOREAN_WORD = new RegExp(
  Array.from(TRANSLATIONS.keys())
    .sort((wordA, wordB) => wordB.length - wordA.length)
    .join('|'),
  'g',
);

/** Translates a Korean paint name to the catalog's words. Returns undefined unless name has Korean words and all are known. */
export function translateKoreanName(name) {
  const translatedName = name
    .replace(SPACE_BETWEEN_HANGUL, '$1')
    .replace(KOREAN_WORD, word => ` ${TRANSLATIONS.get(word)} `);
  return translatedName === name || HANGUL.test(translatedName)
    ? undefined
    : translatedName.trim();
}
