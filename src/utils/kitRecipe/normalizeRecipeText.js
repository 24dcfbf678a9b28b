import { calculateSum } from '../collections/calculateSum';
import { normalizeInput } from '../input/normalizeInput';
import { TOTAL_PERCENT } from '../ratios/ratioLimits';

// Manuals print Mr. Color numbers in circles. NFKC would turn "①50%" into "150%".
const CIRCLED_NUMBER = /[①-⑳㉑-㉟㊱-㊿]/g;
const LENTICULAR_BRACKETS = /【(\d+)】/g;
const QUOTATION_MARK = /["“”「」『』]/g;
const LIST_MARKER = /^(?:[●■◆○□※•・*-]|\d[.)] )\s*/gm;
const LEADING_DECIMAL_POINT = /(^|[\s:=(+])\.(?=\d)/g;
const LOCAL_RATIO_SIGN = /(\d) ?[対对對比대] ?(?=\d)/g;
const SLASHED_NUMBERS = /(^|[\s=(])(\d+(?:\/\d+)+)/g;
// Revell puts a comma inside a paint's label: "grau, matt 57".
const COMMA_BEFORE_FINISH =
  /(?<![\d%)]),(?= (?:\S*matt|gloss|glänzend|metallic) \d)/gi;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(
  ' ',
);
const SPELLED_AMOUNT = new RegExp(
  String.raw`\b(${NUMBER_WORDS.join('|')})(?= (?:part|drop))`,
  'gi',
);

const convertNumberWord = word => NUMBER_WORDS.indexOf(word.toLowerCase()) + 1;

// "70/30" is a ratio, but "1/3" is a fraction.
function convertSlashedRatio(match, prefix, numbersText) {
  const numbers = numbersText.split('/').map(Number);
  return calculateSum(numbers) === TOTAL_PERCENT
    ? prefix + numbers.join(':')
    : match;
}

function normalizeLayout(text) {
  return normalizeInput(
    text.replace(CIRCLED_NUMBER, '[$&]').replace(QUOTATION_MARK, ''),
  )
    .replace(LENTICULAR_BRACKETS, '[$1]')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .replace(/\n(?=\()/g, '')
    .replace(LIST_MARKER, '')
    .replace(COMMA_BEFORE_FINISH, '')
    .replace(/[.。]$/, '');
}

function normalizeAmounts(text) {
  return text
    .replace(/∶/g, ':')
    .replace(LOCAL_RATIO_SIGN, '$1:')
    .replace(SLASHED_NUMBERS, convertSlashedRatio)
    .replace(LEADING_DECIMAL_POINT, (match, prefix) => `${prefix}0.`)
    .replace(SPELLED_AMOUNT, convertNumberWord);
}

/** Converts text to ASCII punctuation, digits and single spaces, without list markers or quotation marks. */
export function normalizeRecipeText(text) {
  return normalizeAmounts(normalizeLayout(text));
}
