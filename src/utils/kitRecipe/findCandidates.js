import { isUnspacedScript, splitTokens } from '../catalog/lookup/splitText';
import { getFallbackQuery, listQueries } from './listQueries';

// Lookup ranks exact codes and names near the top, and a word such as "blue" has a thousand results.
const MAX_INSPECTED_COUNT = 80;
const DIGIT = /\d/;
const PARENTHETICAL = /\(.*\)/;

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
// The second form is a code without its punctuation: 70950 for 70.950.
const hasQuotedCode = (paint, tokens) =>
  containsRun(tokens, paint.code) ||
  tokens.includes(splitTokens(paint.code).join(''));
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
