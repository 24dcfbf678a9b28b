// These makers' codes already identify the range (XF-1, LP-1, TS-6).
const MAKERS_WITH_DISTINCT_CODES = ['Tamiya', 'Gaianotes'];
// This maker's bottles are known by their range: Mr. Color, Acrysion.
const MAKER_KNOWN_BY_RANGE = 'GSI Creos';
// A row's solvent or name already says what these range names say.
const GENERIC_RANGES = [
  '',
  'Acrylic',
  'Enamel',
  'Auxiliaries',
  'Thinners and Cleaners',
];
const SHORT_MAKER_NAMES = new Map([
  ['AK Interactive', 'AK'],
  ['The Army Painter', 'Army Painter'],
  ['Warhammer Colour', 'Warhammer'],
]);
const CODE_PART = /\d+|[^\d\s.-]+/g;
const SORT_KEY_DIGIT_COUNT = 12;

const sortKeysByCode = new Map();

export function getPaintName(paint, language) {
  return paint.names[language] ?? paint.names.en;
}

/** Returns the shortest label that, with the code and solvent, identifies the product line. */
export function getBrandLabel({ maker, range }) {
  if (
    GENERIC_RANGES.includes(range) ||
    MAKERS_WITH_DISTINCT_CODES.includes(maker)
  ) {
    return maker;
  }
  if (maker === MAKER_KNOWN_BY_RANGE) {
    return range.replace(' Hobby Color', '');
  }
  return `${SHORT_MAKER_NAMES.get(maker) ?? maker} ${range}`;
}

function padNumber(codePart) {
  const isNumber = codePart[0] >= '0' && codePart[0] <= '9';
  return isNumber ? codePart.padStart(SORT_KEY_DIGIT_COUNT, '0') : codePart;
}

/** Returns a string whose code unit order is the numeric order of codes: XF-2 before XF-10. */
export function getCodeSortKey(code) {
  let sortKey = sortKeysByCode.get(code);
  if (sortKey === undefined) {
    const parts = code.normalize('NFKC').toLowerCase().match(CODE_PART) ?? [];
    sortKey = parts.map(padNumber).join('');
    sortKeysByCode.set(code, sortKey);
  }
  return sortKey;
}

/** Compares two code strings in numeric order. */
export function comparePaintCodes(codeA, codeB) {
  const keyA = getCodeSortKey(codeA);
  const keyB = getCodeSortKey(codeB);
  if (keyA === keyB) {
    return 0;
  }
  return keyA < keyB ? -1 : 1;
}
