const LEADING_ZEROS = /^0+(?=\d)/;
export const MAX_PHRASE_LENGTH = 3;

// A token is all digits or all letters, and digits precede every letter in code unit order.
const isNumber = token => token < 'a';

function removeLeadingZeros(token) {
  return token[0] === '0' ? token.replace(LEADING_ZEROS, '') : token;
}

/**
 * Lists the ways to type a code: whole or from any later token, with or without leading zeros.
 * MMP-054 gives 054, 54, mmp054 and mmp54.
 */
export function listCodeTerms(tokens) {
  const terms = [];
  let term = '';
  let shortTerm = '';
  let hasNumber = false;
  for (let start = tokens.length - 1; start >= 0; start -= 1) {
    const token = tokens[start];
    term = token + term;
    shortTerm = removeLeadingZeros(token) + shortTerm;
    hasNumber ||= isNumber(token);
    if (start === 0 || hasNumber) {
      terms.push(term);
      // 71.042 must not answer to 7142.
      const canOmitZeros = start === tokens.length - 1 || !isNumber(token);
      if (canOmitZeros && shortTerm !== term) {
        terms.push(shortTerm);
      }
    }
  }
  return { terms, phrases: [] };
}

/**
 * Lists a name's tokens and its joined runs of tokens. A run with a digit (rlm76) is a term,
 * which matches by prefix. Any other run (darkyellow) is a phrase, which matches only whole.
 */
export function listNameTerms(tokens) {
  const terms = tokens.slice();
  const phrases = [];
  for (let start = 0; start < tokens.length - 1; start += 1) {
    const end = Math.min(start + MAX_PHRASE_LENGTH, tokens.length);
    let run = tokens[start];
    let hasNumber = isNumber(run);
    for (let index = start + 1; index < end; index += 1) {
      run += tokens[index];
      hasNumber ||= isNumber(tokens[index]);
      (hasNumber ? terms : phrases).push(run);
    }
  }
  return { terms, phrases };
}
