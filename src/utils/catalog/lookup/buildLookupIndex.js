import { visitInSlices } from '../createLazyIndex';
import { listRanges } from '../listRanges';
import { MAKER_ALIASES } from '../makers';
import { comparePaintCodes, getCodeSortKey } from '../paintLabels';
import { createTextIndex } from './createTextIndex';
import {
  CATEGORY_KEYWORDS,
  COLOR_FAMILY_KEYWORDS,
  FINISH_KEYWORDS,
  RANGE_ALIASES,
  SOLVENT_KEYWORDS,
} from './keywords';
import { listCodeTerms, listNameTerms } from './listTerms';

const SORT_KEY_SLICE_LENGTH = 400;
const TEXT_SLICE_LENGTH = 20;
// Revell's instructions call article 36178 "78", and article 36302 "302".
const REVELL_ARTICLE_NUMBER = /^3\d(?:1(\d\d)|(\d{3}))$/;

function listCodes({ maker, code }) {
  const match = maker === 'Revell' && REVELL_ARTICLE_NUMBER.exec(code);
  return match ? [code, match[1] ?? match[2]] : [code];
}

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

// Paints without a code are known by name.
function getSortLabel(paint) {
  return paint.code || paint.names.en;
}

function* sortPaints(paints) {
  // Caches the sort keys, so that sorting the largest range fits in one slice.
  yield* visitInSlices(paints, SORT_KEY_SLICE_LENGTH, paint =>
    getCodeSortKey(getSortLabel(paint)),
  );
  const ranges = listRanges(paints);
  yield;
  yield* visitInSlices(ranges, 1, range =>
    range.paints.sort((paintA, paintB) =>
      comparePaintCodes(getSortLabel(paintA), getSortLabel(paintB)),
    ),
  );
  return ranges.flatMap(range => range.paints);
}

/** Builds the paints' listing order and a text index for each field. See createLazyIndex. */
export function* buildLookupIndex(paints) {
  const sortedPaints = yield* sortPaints(paints);
  const fields = {
    code: createTextIndex(listCodeTerms),
    name: createTextIndex(listNameTerms),
    brand: createTextIndex(listNameTerms),
    keyword: createTextIndex(terms => ({ terms, phrases: [] })),
  };
  yield* visitInSlices(sortedPaints, TEXT_SLICE_LENGTH, (paint, index) => {
    addTexts(fields.code, listCodes(paint), index);
    addTexts(fields.name, Object.values(paint.names), index);
    addTexts(fields.brand, listBrandNames(paint), index);
    addTexts(fields.keyword, listKeywords(paint), index);
  });
  return { sortedPaints, fields };
}
