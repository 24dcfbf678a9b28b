import { isCompleteTerm, parseTerm } from './parseTerm';

// A comma between two digits is a decimal comma, unless a numeric code follows: ",70.951" or ":2,34:1".
const SEPARATOR =
  /[+;、\n]|,(?!\d)|(?<!\d),|,(?=\d+\.\d)|,(?<=:\d+,)(?=\d+:)| and /;
// These also occur inside a paint's label, so they separate only two complete terms.
const OPTIONAL_SEPARATOR = / ?[/&・] ?| (?:to |with )?/g;

// Bounds the work on text that is not a recipe.
const MAX_TERM_WORD_COUNT = 12;

/** Splits terms that have no operator between them, such as "XF-2:7 XF-23:3" or "70% C1 30% C5". */
function splitAdjacentTerms(text) {
  const matches = Array.from(text.matchAll(OPTIONAL_SEPARATOR));
  for (const match of matches.slice(0, MAX_TERM_WORD_COUNT)) {
    const firstText = text.slice(0, match.index);
    const firstTerm = parseTerm(firstText);
    if (isCompleteTerm(firstTerm)) {
      const remainingText = text.slice(match.index + match[0].length);
      const lastTerm = parseTerm(remainingText);
      if (isCompleteTerm(lastTerm) && lastTerm.unit === firstTerm.unit) {
        return [firstText, ...splitAdjacentTerms(remainingText)];
      }
    }
  }
  return [text];
}

/** Splits normalized text into the text of each term. */
export function splitTerms(text) {
  return text
    .split(SEPARATOR)
    .flatMap(termText => splitAdjacentTerms(termText.trim()))
    .filter(Boolean);
}
