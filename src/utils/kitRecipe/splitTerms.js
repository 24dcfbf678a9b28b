import { normalizeInput } from '../input/normalizeInput';

// Manuals print Mr. Color numbers in circles. NFKC would turn "①50%" into "150%".
const CIRCLED_NUMBER = /[①-⑳㉑-㉟㊱-㊿]/g;
const LIST_MARKER = /^[●■◆○□※•・*-]\s*/gm;
// A heading such as "本体などの塗装色:" has no digits, and no amount follows it.
const HEADING = /^[^\d+:\n]+:(?! ?\(?\d)/;
// A comma between two digits is a decimal comma.
const SEPARATOR = /[+;、\n]|,(?!\d)|(?<!\d),|(?<=[%)]) ?[/&]| and /;
// Separates "C1 85% C5 15%", which has no operator.
const PERCENT_BOUNDARY = /^([^%]*\S ?\d+%\)?) (?=[^%]*\d ?%)/;
const TRAILING_RATIO =
  /^([^]*?)(?:= ?|=? ?\( ?|\s)(\d[\d.]*(?: ?: ?\d[\d.]*)+) ?\)?$/;

/** Converts text to ASCII punctuation and single spaces, without list markers. */
export function normalizeRecipeText(text) {
  return normalizeInput(text.replace(CIRCLED_NUMBER, '[$&]'))
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .replace(/∶/g, ':')
    .replace(/\n(?=\()/g, '')
    .replace(LIST_MARKER, '')
    .replace(/[.。]$/, '');
}

export function removeHeading(text) {
  return text.replace(HEADING, '');
}

function splitAfterPercents(text) {
  const match = PERCENT_BOUNDARY.exec(text);
  return match
    ? [match[1], ...splitAfterPercents(text.slice(match[0].length))]
    : [text];
}

/** Splits normalized text into the text of each term. */
export function splitTerms(text) {
  return text
    .split(SEPARATOR)
    .flatMap(termText => splitAfterPercents(termText.trim()))
    .filter(Boolean);
}

/**
 * Splits the forms "XF-2 + XF-19 (1:1)" and "XF-2:XF-19=1:1".
 * @returns {{paintTexts: string[], parts: number[]} | null}
 */
export function splitTrailingRatio(text) {
  const match = TRAILING_RATIO.exec(text);
  if (!match) {
    return null;
  }
  const termTexts = splitTerms(removeHeading(match[1]));
  const paintTexts =
    termTexts.length > 1 ? termTexts : splitTerms(match[1].replace(/:/g, '+'));
  return { paintTexts, parts: match[2].split(':').map(Number) };
}
