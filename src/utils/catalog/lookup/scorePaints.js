import { MAX_PHRASE_LENGTH } from './listTerms';
import { isUnspacedScript } from './splitText';

const FIELD_SCORES = [
  { field: 'code', exactScore: 10, partialScore: 4 },
  { field: 'name', exactScore: 6, partialScore: 3 },
  { field: 'brand', exactScore: 6, partialScore: 2 },
  { field: 'keyword', exactScore: 2, partialScore: 1 },
];
// Adjacent words that match together ("c 33", "rlm 76", "mr color") outrank scattered ones.
const PHRASE_SCORE_FACTOR = 2;

/** Raises scores[paintIndex] to at least score for each paint in postingLists. */
export function raiseScores(scores, postingLists, score) {
  for (
    let listIndex = postingLists.length - 1;
    listIndex >= 0;
    listIndex -= 1
  ) {
    const postingList = postingLists[listIndex];
    for (let index = postingList.length - 1; index >= 0; index -= 1) {
      const paintIndex = postingList[index];
      if (scores[paintIndex] < score) {
        scores[paintIndex] = score;
      }
    }
  }
}

/** Lists the joined runs of two or more adjacent words that include words[wordIndex]. */
function listPhrases(words, wordIndex) {
  const phrases = [];
  for (let length = 2; length <= MAX_PHRASE_LENGTH; length += 1) {
    const firstStart = Math.max(0, wordIndex - length + 1);
    const lastStart = Math.min(wordIndex, words.length - length);
    for (let start = firstStart; start <= lastStart; start += 1) {
      phrases.push(words.slice(start, start + length).join(''));
    }
  }
  return phrases;
}

function scoreWord({ sortedPaints, fields }, word, phrases) {
  const scores = new Uint8Array(sortedPaints.length);
  // "rlm 7" is on its way to RLM 76, but "red d" is not on its way to "reddish".
  const numberedPhrases = phrases.filter(phrase => /\d/.test(phrase));
  FIELD_SCORES.forEach(({ field, exactScore, partialScore }) => {
    const { findExactMatches, findPartialMatches } = fields[field];
    // Without spaces, a substring is the equivalent of a whole word.
    const substringScore = isUnspacedScript(word) ? exactScore : partialScore;
    raiseScores(scores, findPartialMatches(word), substringScore);
    raiseScores(scores, findExactMatches(word), exactScore);
    raiseScores(
      scores,
      numberedPhrases.flatMap(findPartialMatches),
      partialScore * PHRASE_SCORE_FACTOR,
    );
    raiseScores(
      scores,
      phrases.flatMap(findExactMatches),
      exactScore * PHRASE_SCORE_FACTOR,
    );
  });
  return scores;
}

/**
 * Scores each paint as the sum of every word's best match.
 * @param {string[]} words At least one normalized query word.
 * @returns {Uint32Array} Scores in the order of sortedPaints; 0 where any word has no match.
 */
export function scorePaints(lookupIndex, words) {
  const totals = new Uint32Array(
    scoreWord(lookupIndex, words[0], listPhrases(words, 0)),
  );
  let hasMatch = true;
  for (let index = 1; index < words.length && hasMatch; index += 1) {
    const phrases = listPhrases(words, index);
    const scores = scoreWord(lookupIndex, words[index], phrases);
    hasMatch = false;
    for (let paintIndex = totals.length - 1; paintIndex >= 0; paintIndex -= 1) {
      if (totals[paintIndex] > 0) {
        const score = scores[paintIndex];
        totals[paintIndex] = score === 0 ? 0 : totals[paintIndex] + score;
        hasMatch ||= score > 0;
      }
    }
  }
  return totals;
}
