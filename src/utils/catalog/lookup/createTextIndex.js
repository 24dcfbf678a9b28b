import { appendToGroup } from '../../collections/appendToGroup';
import { isUnspacedScript, splitTokens } from './splitText';

/**
 * Creates an inverted index over one field. A posting list holds the indexes of the paints
 * that share a text, so each distinct text is tokenized once.
 * @param {(tokens: string[]) => {terms: string[], phrases: string[]}} listTerms
 */
export function createTextIndex(listTerms) {
  const postingListByText = new Map();
  const postingListsByWholeText = new Map();
  const postingListsByTerm = new Map();
  const postingListsByPhrase = new Map();
  // A term is listed under each character at which a match can start.
  const termsByCharacter = new Map();

  function addTerm(term, postingList) {
    if (!postingListsByTerm.has(term)) {
      const characters = isUnspacedScript(term) ? term.split('') : [term[0]];
      new Set(characters).forEach(character =>
        appendToGroup(termsByCharacter, character, term),
      );
    }
    appendToGroup(postingListsByTerm, term, postingList);
  }

  function addText(text, paintIndex) {
    if (postingListByText.has(text)) {
      postingListByText.get(text).push(paintIndex);
      return;
    }
    const postingList = [paintIndex];
    const tokens = splitTokens(text);
    const { terms, phrases } = listTerms(tokens);
    postingListByText.set(text, postingList);
    appendToGroup(postingListsByWholeText, tokens.join(''), postingList);
    terms.forEach(term => addTerm(term, postingList));
    phrases.forEach(phrase =>
      appendToGroup(postingListsByPhrase, phrase, postingList),
    );
  }

  /** Finds terms that start with word or, in an unspaced script, contain it. */
  function findPartialMatches(word) {
    const isSubstringAllowed = isUnspacedScript(word);
    return (termsByCharacter.get(word[0]) ?? [])
      .filter(term =>
        isSubstringAllowed ? term.includes(word) : term.startsWith(word),
      )
      .flatMap(term => postingListsByTerm.get(term));
  }

  // Each find function returns an array of posting lists.
  return {
    addText,
    findPartialMatches,
    findExactMatches: word => [
      ...(postingListsByTerm.get(word) ?? []),
      ...(postingListsByPhrase.get(word) ?? []),
    ],
    findWholeTextMatches: text => postingListsByWholeText.get(text) ?? [],
  };
}
