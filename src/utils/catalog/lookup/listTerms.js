const DIGIT = /\d/;
const LEADING_ZEROS = /^0+(?=\d)/;
export const MAX_PHRASE_LENGTH = 3;

/**
 * Lists the ways to type a code: whole or from any later token, with or without leading zeros.
 * MMP-054 gives mmp054, mmp54, 054 and 54.
 */
export function listCodeTerms(tokens) {
  const shortTokens = tokens.map(token => token.replace(LEADING_ZEROS, ''));
  const terms = [];
  tokens.forEach((_, start) => {
    const term = tokens.slice(start).join('');
    if (start === 0 || DIGIT.test(term)) {
      terms.push(term);
      // 71.042 must not answer to 7142.
      if (start === tokens.length - 1 || !DIGIT.test(tokens[start])) {
        terms.push(shortTokens.slice(start).join(''));
      }
    }
  });
  return { terms, phrases: [] };
}

/**
 * Lists a name's tokens and its joined runs of tokens. A run with a digit (rlm76) is a term,
 * which matches by prefix. Any other run (darkyellow) is a phrase, which matches only whole.
 */
export function listNameTerms(tokens) {
  const terms = [...tokens];
  const phrases = [];
  tokens.forEach((token, start) => {
    let run = token;
    tokens.slice(start + 1, start + MAX_PHRASE_LENGTH).forEach(nextToken => {
      run += nextToken;
      (DIGIT.test(run) ? terms : phrases).push(run);
    });
  });
  return { terms, phrases };
}
