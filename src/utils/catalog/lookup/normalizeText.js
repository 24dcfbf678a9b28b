const HIRAGANA = /[\u3041-\u3096]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const SMALL_VOWEL = /[ァィゥェォ]/g;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
const DASH_AFTER_KANA =
  /([\u3099\u309a\u30a1-\u30f6])[-\u2010-\u2015\u2212](?![a-z\d])/g;
const LONG_VOWEL_MARK_WITHOUT_KANA = /(^|[^\u3099\u309a\u30a1-\u30f6])ー+/g;
const NEEDS_FOLDING = /[\u0080-\uffff']|gray/i;
// Decomposed forms of グレイ and グレー.
const JAPANESE_GRAY = /ク\u3099レイ/g;
const JAPANESE_GREY = 'ク\u3099レー';

// Paint names are mostly katakana, so this direction converts the fewest characters.
function convertToKatakana(hiragana) {
  return String.fromCharCode(
    hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET,
  );
}

function enlargeVowel(smallVowel) {
  return String.fromCharCode(smallVowel.charCodeAt(0) + 1);
}

// Decomposition also lets a Hangul syllable match while it is still being composed.
function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(HIRAGANA, convertToKatakana)
    .replace(SMALL_VOWEL, enlargeVowel)
    .replace(DASH_AFTER_KANA, '$1ー')
    .replace(LONG_VOWEL_MARK_WITHOUT_KANA, '$1-')
    .replace(JAPANESE_GRAY, JAPANESE_GREY)
    .replace(/ß/g, 'ss')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/gray/g, 'grey');
}

/**
 * Folds case, width, accents, kana type, small vowels and the spellings of grey.
 * ー stays a long vowel mark after kana, and becomes a hyphen elsewhere.
 */
export function normalizeText(text) {
  return NEEDS_FOLDING.test(text) ? foldText(text) : text.toLowerCase();
}
