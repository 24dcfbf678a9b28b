const UNIT_BY_WORD = new Map([
  ['%', 'percent'],
  ['parts', 'part'],
  ['part', 'part'],
  ['pts', 'part'],
  ['pt', 'part'],
  ['份', 'part'],
  ['drops', 'drop'],
  ['drop', 'drop'],
  ['滴', 'drop'],
  ['방울', 'drop'],
  ['ml', 'ml'],
  ['cc', 'ml'],
]);

// The lookbehinds in these patterns keep matching linear on a run of digits or punctuation.
const NUMBER = String.raw`(?<!\d)(\d+(?:[.,]\d+)?)`;
const UNIT = `(${[...UNIT_BY_WORD.keys()].join('|')})`;
const TRACE =
  '(?:(?:ごく|極|极)?(?:少量|微量)|少々|少许|少許|극?소량|(?:a )?(?:very )?(?:small amount|little|touch|trace|bit|hint|dash)(?: of)?)';

const createPattern = source => new RegExp(`^${source}$`, 'i');

// "White (85%)", "C1 85%", "XF-2: 7 parts"
const UNIT_SUFFIX = createPattern(
  String.raw`(.*?)(?<![ :=.-])[ :=.-]*\(? ?${NUMBER} ?${UNIT} ?\)?`,
);
// "85% C1", "7 parts of XF-2"
const UNIT_PREFIX = createPattern(
  String.raw`\(?${NUMBER} ?${UNIT}\)? ?(?:of )?(.+)`,
);
// "XF-2:7", "XF-2×7", "XF-2 (7)", "XF-2 x7", "XF-2 7"
const PART_SUFFIX = createPattern(
  String.raw`(.*?) ?(?:[:=×*(] ?|(?<=\d) ?x ?|(?<=\d) )${NUMBER} ?\)?`,
);
// "7x XF-2", "7 XF-2". Without the x a code must follow, because "1 White" is a paint's number and name.
const PART_PREFIX = createPattern(
  String.raw`${NUMBER}(?: ?x | ?× ?| (?=[a-z]{1,3}-?\d))(.+)`,
);
// "ブルー(少量)", "a touch of Blue"
const TRACE_SUFFIX = createPattern(
  String.raw`(.*?)(?<![ :])[ :]*\(?${TRACE}\)?`,
);
const TRACE_PREFIX = createPattern(`${TRACE} (.+)`);

function createTerm(paintText, amountText, unitWord) {
  return {
    paintText: paintText.trim(),
    amount: Number(amountText.replace(',', '.')),
    unit: UNIT_BY_WORD.get(unitWord.toLowerCase()),
  };
}

/**
 * Separates one normalized term into its paint and its amount.
 * @returns {{paintText: string, amount: number | null, unit: string | null}}
 *   unit is 'percent', 'part', 'drop', 'ml', 'trace' (a small amount with no
 *   figure), or null when termText has no amount.
 */
export function parseTerm(termText) {
  const unitSuffix = UNIT_SUFFIX.exec(termText);
  if (unitSuffix) {
    return createTerm(unitSuffix[1], unitSuffix[2], unitSuffix[3]);
  }
  const unitPrefix = UNIT_PREFIX.exec(termText);
  if (unitPrefix) {
    return createTerm(unitPrefix[3], unitPrefix[1], unitPrefix[2]);
  }
  const partSuffix = PART_SUFFIX.exec(termText);
  if (partSuffix) {
    return createTerm(partSuffix[1], partSuffix[2], 'part');
  }
  const partPrefix = PART_PREFIX.exec(termText);
  if (partPrefix) {
    return createTerm(partPrefix[2], partPrefix[1], 'part');
  }
  const trace = TRACE_SUFFIX.exec(termText) ?? TRACE_PREFIX.exec(termText);
  return trace
    ? { paintText: trace[1].trim(), amount: null, unit: 'trace' }
    : { paintText: termText, amount: null, unit: null };
}

/** Reports whether a result of parseTerm has both a paint and an amount. */
export function isCompleteTerm({ paintText, unit }) {
  return paintText !== '' && unit !== null;
}
