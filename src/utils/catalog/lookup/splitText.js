import { MAKER_ALIASES } from '../makers';
import { normalizeText } from './normalizeText';

// Letters outside ASCII, without the punctuation and symbol blocks.
const OTHER_LETTERS =
  '[\u3099-\u309f\u00d8-\u1fff\u3005\u30a1-\u30f6ー\u3400-\ufdff]+';
const TOKEN = new RegExp(`[a-z]+|\\d+|${OTHER_LETTERS}`, 'g');
const QUERY_WORD = new RegExp(`[a-z\\d]+|${OTHER_LETTERS}`, 'g');
const SEPARATOR_BEFORE_DIGIT = /[-.,、。\u2010-\u2015\u2212]+(?=\d)/g;

/** Reports whether a token is in a script that may omit the spaces between words. */
export function isUnspacedScript(token) {
  return token >= '\u1100';
}

/** Splits text into normalized runs of Latin letters, of digits and of other letters. */
export function splitTokens(text) {
  return normalizeText(text).match(TOKEN) ?? [];
}

const LOCAL_MAKER_NAME = new RegExp(
  splitTokens(Array.from(MAKER_ALIASES.values()).join(' '))
    .filter(isUnspacedScript)
    .join('|'),
  'g',
);

/** Splits a query into normalized words. A code stays one word: XF-1 becomes xf1. */
export function splitQuery(query) {
  return (
    normalizeText(query)
      .replace(SEPARATOR_BEFORE_DIGIT, '')
      .replace(LOCAL_MAKER_NAME, ' $& ')
      .match(QUERY_WORD) ?? []
  );
}
