import { visitInSlices } from '../createLazyIndex';
import { MAKER_ALIASES } from '../makers';
import { createTextIndex } from './createTextIndex';
import {
  CATEGORY_KEYWORDS,
  COLOR_FAMILY_KEYWORDS,
  FINISH_KEYWORDS,
  RANGE_ALIASES,
  SOLVENT_KEYWORDS,
} from './keywords';
import { listCodeTerms, listNameTerms } from './listTerms';

const SLICE_LENGTH = 40;

function listBrandNames({ maker, range }) {
  const rangeAliases = RANGE_ALIASES.find(({ prefix }) =>
    range.startsWith(prefix),
  );
  return [maker, range, MAKER_ALIASES.get(maker), rangeAliases?.aliases];
}

function listKeywords(paint) {
  return [
    COLOR_FAMILY_KEYWORDS[paint.colorFamily],
    SOLVENT_KEYWORDS[paint.solvent],
    FINISH_KEYWORDS[paint.finish],
    CATEGORY_KEYWORDS[paint.category],
  ];
}

function addTexts(textIndex, texts, paintIndex) {
  texts.forEach(text => text && textIndex.addText(text, paintIndex));
}

/**
 * Builds a text index for each field. See createLazyIndex.
 * @param {object} orderIndex The lazy listing order, which posting lists refer to.
 */
export function* buildLookupIndex(orderIndex) {
  const sortedPaints = orderIndex.getIndex();
  const fields = {
    code: createTextIndex(listCodeTerms),
    name: createTextIndex(listNameTerms),
    brand: createTextIndex(listNameTerms),
    keyword: createTextIndex(terms => ({ terms, phrases: [] })),
  };
  yield* visitInSlices(sortedPaints, SLICE_LENGTH, (paint, index) => {
    addTexts(fields.code, [paint.code], index);
    addTexts(fields.name, Object.values(paint.names), index);
    addTexts(fields.brand, listBrandNames(paint), index);
    addTexts(fields.keyword, listKeywords(paint), index);
  });
  return { sortedPaints, fields };
}
