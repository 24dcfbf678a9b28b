import { appendToGroup } from '../../collections/appendToGroup';
import { visitInSlices } from '../createLazyIndex';
import { MAKER_ALIASES } from '../makers';
import { buildTextIndex } from './buildTextIndex';
import {
  CATEGORY_KEYWORDS,
  COLOR_FAMILY_KEYWORDS,
  FINISH_KEYWORDS,
  RANGE_ALIASES,
  SOLVENT_KEYWORDS,
} from './keywords';
import { listCodeTerms, listNameTerms } from './listTerms';

const SLICE_LENGTH = 500;

const findRangeAliases = range =>
  RANGE_ALIASES.find(({ prefix }) => range.startsWith(prefix))?.aliases;

// For each paint attribute, the texts that find the paints with a given value of it.
const BRAND_TEXTS = {
  maker: maker => [maker, MAKER_ALIASES.get(maker)],
  range: range => [range, findRangeAliases(range)],
};
const KEYWORD_TEXTS = {
  colorFamily: colorFamily => [COLOR_FAMILY_KEYWORDS[colorFamily]],
  solvent: solvent => [SOLVENT_KEYWORDS[solvent]],
  finish: finish => [FINISH_KEYWORDS[finish]],
  category: category => [CATEGORY_KEYWORDS[category]],
};

/** Lists {text, postingList} for each distinct value of each attribute in textsByAttribute. */
function* listEntries(paints, textsByAttribute) {
  const entries = [];
  for (const [attribute, listTexts] of Object.entries(textsByAttribute)) {
    const postingListsByValue = new Map();
    yield* visitInSlices(paints, SLICE_LENGTH, (paint, index) =>
      appendToGroup(postingListsByValue, paint[attribute], index),
    );
    postingListsByValue.forEach((postingList, value) =>
      listTexts(value).forEach(
        text => text && entries.push({ text, postingList }),
      ),
    );
  }
  return entries;
}

/** Lists {text, postingList} for each distinct name in any language. */
function* listNameEntries(paints) {
  const postingListsByName = new Map();
  yield* visitInSlices(paints, SLICE_LENGTH, (paint, index) =>
    Object.values(paint.names).forEach(name =>
      appendToGroup(postingListsByName, name, index),
    ),
  );
  const entries = [];
  postingListsByName.forEach((postingList, text) =>
    entries.push({ text, postingList }),
  );
  return entries;
}

/**
 * Builds a text index for each field. See createLazyIndex.
 * @param {object} orderIndex The lazy listing order, which posting lists refer to.
 */
export function* buildLookupIndex(orderIndex) {
  const sortedPaints = orderIndex.getIndex();
  // Few paints share a code, so grouping them would save nothing.
  const codeEntries = sortedPaints.map((paint, index) => ({
    text: paint.code,
    postingList: [index],
  }));
  const nameEntries = yield* listNameEntries(sortedPaints);
  const brandEntries = yield* listEntries(sortedPaints, BRAND_TEXTS);
  const keywordEntries = yield* listEntries(sortedPaints, KEYWORD_TEXTS);
  const fields = {
    code: yield* buildTextIndex(codeEntries, listCodeTerms),
    name: yield* buildTextIndex(nameEntries, listNameTerms),
    brand: yield* buildTextIndex(brandEntries, listNameTerms),
    keyword: yield* buildTextIndex(keywordEntries, terms => ({
      terms,
      phrases: [],
    })),
  };
  return { sortedPaints, fields };
}
