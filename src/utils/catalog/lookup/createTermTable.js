import { isUnspacedScript } from './splitText';

const UNSPACED_GROUP_KEY = 0;
const EMPTY_GROUP = { terms: [], postingLists: [] };
const MAX_CODE_UNIT = '\uffff';

// A match in an unspaced script can start anywhere in a term, so those terms form one group.
function getGroupKey(term) {
  return isUnspacedScript(term) ? UNSPACED_GROUP_KEY : term.charCodeAt(0);
}

/**
 * Creates a table from terms to posting lists. It groups terms by their first character, and a
 * query scans one group. On Hermes, a Map with an entry for each term is much slower to build.
 * Each find function returns an array of posting lists.
 */
export function createTermTable() {
  const groupsByKey = [];
  const getGroup = word => groupsByKey[getGroupKey(word)] ?? EMPTY_GROUP;

  function addTerm(term, postingList) {
    const group = (groupsByKey[getGroupKey(term)] ??= {
      terms: [],
      postingLists: [],
    });
    group.terms.push(term);
    group.postingLists.push(postingList);
  }

  function findExactMatches(word) {
    const { terms, postingLists } = getGroup(word);
    const matches = [];
    let index = terms.indexOf(word);
    while (index >= 0) {
      matches.push(postingLists[index]);
      index = terms.indexOf(word, index + 1);
    }
    return matches;
  }

  /** Finds terms that start with word or, in an unspaced script, contain it. */
  function findPartialMatches(word) {
    const { terms, postingLists } = getGroup(word);
    const isSubstringAllowed = isUnspacedScript(word);
    // Two comparisons test for a prefix faster than a call to startsWith.
    const prefixEnd = word + MAX_CODE_UNIT;
    const matches = [];
    for (let index = terms.length - 1; index >= 0; index -= 1) {
      const term = terms[index];
      if (
        isSubstringAllowed
          ? term.includes(word)
          : term >= word && term < prefixEnd
      ) {
        matches.push(postingLists[index]);
      }
    }
    return matches;
  }

  return { addTerm, findExactMatches, findPartialMatches };
}
