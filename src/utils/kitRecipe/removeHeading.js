import { isCompleteTerm, parseTerm } from './parseTerm';
import { splitTerms } from './splitTerms';

const HEADING_PATTERNS = [
  // "本体などの塗装色 ホワイト(60%)+..."
  /^.*塗装色[\s:。]*/,
  // "Body\nWhite 60% + ...": a line of its own above the whole recipe.
  /^[^+\n]+\n(?=[^+\n]+\+)/,
  // "RLM 76: XF-2:7 + ...", "Sky = XF-21:2 + ...", "Dark Earth - XF-52:1 + ..."
  /^[^+:=\n]+?(?:[:=]| [-–—] )\s*/,
];
// In "C62: White 60% + C33: Black 40%", every paint has a prefix, so the first is not a heading.
const PREFIXED_NAME = /(?:[:=]| [-–—]) ?[^\s\d(]/g;

const countCompleteTerms = text =>
  splitTerms(text).map(parseTerm).filter(isCompleteTerm).length;

/** Removes the name of the part or color that precedes the paints in normalized text. */
export function removeHeading(text) {
  const pattern = HEADING_PATTERNS.find(heading => heading.test(text));
  if (!pattern || text.match(PREFIXED_NAME)?.length > 1) {
    return text;
  }
  // "White:" in "White: 60% + Blue: 40%" also matches, but removing it would lose a term.
  const recipeText = text.replace(pattern, '');
  return countCompleteTerms(recipeText) >= countCompleteTerms(text)
    ? recipeText
    : text;
}
