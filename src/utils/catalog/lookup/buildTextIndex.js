import { visitInSlices } from '../createLazyIndex';
import { createTermTable } from './createTermTable';
import { splitTokens } from './splitText';

const SLICE_LENGTH = 100;

/**
 * Builds an inverted index over one field. See createLazyIndex.
 * @param {{text: string, postingList: number[]}[]} entries A posting list holds the indexes
 *   of the paints that the text finds.
 * @param {(tokens: string[]) => {terms: string[], phrases: string[]}} listTerms
 * @returns Find functions, each of which returns an array of posting lists.
 */
export function* buildTextIndex(entries, listTerms) {
  const termTable = createTermTable();
  const phraseTable = createTermTable();
  const wholeTextTable = createTermTable();

  yield* visitInSlices(entries, SLICE_LENGTH, ({ text, postingList }) => {
    const tokens = splitTokens(text);
    if (tokens.length > 0) {
      const { terms, phrases } = listTerms(tokens);
      terms.forEach(term => termTable.addTerm(term, postingList));
      phrases.forEach(phrase => phraseTable.addTerm(phrase, postingList));
      wholeTextTable.addTerm(tokens.join(''), postingList);
    }
  });

  return {
    findPartialMatches: termTable.findPartialMatches,
    findExactMatches: word =>
      termTable
        .findExactMatches(word)
        .concat(phraseTable.findExactMatches(word)),
    findWholeTextMatches: wholeTextTable.findExactMatches,
  };
}
