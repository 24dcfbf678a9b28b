import { COLOR_FAMILY_KEYWORDS } from '../catalog/lookup/keywords';
import { isUnspacedScript, splitTokens } from '../catalog/lookup/splitText';

// Lookup ranks exact codes and names near the top, and a word such as "blue" has a thousand results.
const MAX_INSPECTED_COUNT = 80;
const DIGIT = /\d/;
const PARENTHETICAL = /\(.*\)/;
const LEADING_CODE = /^[a-z]{1,3}[-ー ]?\d+/i;
// Hasegawa and Bandai print a Mr. Color number without its C, often after the Aqueous code: H1[1].
const BOXED_NUMBER = /^(H ?\d+)? ?\[(\d+)\]/i;
const BARE_NUMBER = /^\d+(?![\d.])/;

const listTokens = text =>
  splitTokens(text).map(token => token.replace(/^0+(?=\d)/, ''));
const listNames = paint =>
  Object.values(paint.names).flatMap(name => [
    name,
    name.replace(PARENTHETICAL, ''),
  ]);

function containsRun(tokens, text) {
  const run = listTokens(text).join(' ');
  return run !== '' && ` ${tokens.join(' ')} `.includes(` ${run} `);
}

const hasEqualName = (paint, tokens) =>
  listNames(paint).some(name => listTokens(name).join('') === tokens.join(''));
const hasQuotedCode = (paint, tokens) => containsRun(tokens, paint.code);
const hasQuotedName = (paint, tokens) =>
  listNames(paint).some(name => containsRun(tokens, name));

// Lookup also matches prefixes, but C24 must not resolve to C240, nor XF to XF-1.
function hasPartialLabel(paint, tokens) {
  const nameTokens = Object.values(paint.names).flatMap(listTokens);
  const numbers = tokens.filter(token => DIGIT.test(token));
  if (numbers.length > 0) {
    const labelTokens = [...nameTokens, ...listTokens(paint.code)];
    return numbers.every(number => labelTokens.includes(number));
  }
  return tokens.some(token =>
    isUnspacedScript(token)
      ? nameTokens.join('').includes(token)
      : nameTokens.includes(token),
  );
}

const MATCH_RULES = [
  hasEqualName,
  hasQuotedCode,
  hasQuotedName,
  hasPartialLabel,
];

/** Returns the lookup results that satisfy the strictest rule that any of them satisfies. */
function matchQuery(query, { catalog, ownedPaintIds }) {
  const tokens = listTokens(query);
  const paints = catalog
    .searchPaints(query, { ownedPaintIds })
    .slice(0, MAX_INSPECTED_COUNT);
  for (const isMatch of MATCH_RULES) {
    const matches = paints.filter(paint => isMatch(paint, tokens));
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

function listQueries(paintText) {
  const boxedNumber = BOXED_NUMBER.exec(paintText);
  if (boxedNumber) {
    return [`C${boxedNumber[2]}`, boxedNumber[1]].filter(Boolean);
  }
  return BARE_NUMBER.test(paintText)
    ? [`C${paintText}`, paintText]
    : [paintText];
}

/** Returns the leading code, or the English for a basic color word: the catalog has no Korean names. */
function getFallbackQuery(paintText) {
  return (
    LEADING_CODE.exec(paintText)?.[0] ??
    Object.keys(COLOR_FAMILY_KEYWORDS).find(colorFamily =>
      COLOR_FAMILY_KEYWORDS[colorFamily].split(' ').includes(paintText),
    )
  );
}

/**
 * Lists the products, mixable or not, that a manual can mean by paintText, best first.
 * @param {{catalog: object, ownedPaintIds: Set<string>}} context
 */
export function findCandidates(paintText, context) {
  const paints = listQueries(paintText).flatMap(query =>
    matchQuery(query, context),
  );
  const fallbackQuery = getFallbackQuery(paintText);
  return paints.length === 0 && fallbackQuery
    ? matchQuery(fallbackQuery, context)
    : Array.from(new Set(paints));
}
