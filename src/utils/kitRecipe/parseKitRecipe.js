import { countCharacters } from '../input/countCharacters';
import { calculateSum } from '../collections/calculateSum';
import { distributePercents } from '../ratios/distributePercents';
import {
  MAX_PAINT_COUNT,
  MIN_PAINT_COUNT,
  MIN_PERCENT,
  TOTAL_PERCENT,
} from '../ratios/ratioLimits';
import { normalizeRecipeText } from './normalizeRecipeText';
import { parseTerm } from './parseTerm';
import { removeHeading } from './removeHeading';
import { splitSharedRatio } from './splitSharedRatio';
import { splitTerms } from './splitTerms';

const MAX_RECIPE_LENGTH = 500;
const PART_AMOUNT = /: ?\d/;

const isTrace = ({ unit }) => unit === 'trace';
const createFailure = error => ({ terms: [], error });

function readRatioTerms({ paintTexts, parts }) {
  if (paintTexts.length !== parts.length) {
    return createFailure({
      code: 'ratioLength',
      paintCount: paintTexts.length,
      partCount: parts.length,
    });
  }
  const terms = paintTexts.map((paintText, index) => ({
    text: paintText,
    paintText,
    amount: parts[index],
    unit: 'part',
  }));
  return { terms, error: null };
}

function readTerms(text) {
  const terms = splitTerms(removeHeading(text)).map(termText => ({
    text: termText,
    ...parseTerm(termText),
  }));
  const ratio = splitSharedRatio(text);
  // "XF 2:7 + XF 23:2" also ends like a ratio, but each of its terms has an amount.
  const hasSharedRatio =
    ratio?.paintTexts.length > 1 &&
    (terms.length === 1 || terms.some(({ unit }) => unit === null)) &&
    !ratio.paintTexts.some(paintText => PART_AMOUNT.test(paintText));
  return hasSharedRatio ? readRatioTerms(ratio) : { terms, error: null };
}

function findTermError(term, measuredCount) {
  if (term.paintText === '') {
    return { code: 'missingPaint', term: term.text };
  }
  // In "White + Blue (a little)", the only measured paint needs no amount.
  if (term.unit === null) {
    return measuredCount > 1
      ? { code: 'missingAmount', term: term.text }
      : null;
  }
  const isValidAmount = term.amount > 0 && Number.isFinite(term.amount);
  return isTrace(term) || isValidAmount
    ? null
    : { code: 'invalidAmount', term: term.text };
}

function findRecipeError(terms) {
  if (terms.length > MAX_PAINT_COUNT) {
    return { code: 'tooManyPaints', paintCount: terms.length };
  }
  if (terms.length < MIN_PAINT_COUNT) {
    return { code: 'tooFewPaints' };
  }
  const measuredTerms = terms.filter(term => !isTrace(term));
  if (measuredTerms.length === 0) {
    return { code: 'missingAmount', term: terms[0].paintText };
  }
  const termError = terms
    .map(term => findTermError(term, measuredTerms.length))
    .find(Boolean);
  if (termError) {
    return termError;
  }
  const [firstTerm] = measuredTerms;
  const otherUnitTerm = measuredTerms.find(
    ({ unit }) => unit !== firstTerm.unit,
  );
  if (otherUnitTerm) {
    return {
      code: 'mixedUnits',
      term: firstTerm.text,
      otherTerm: otherUnitTerm.text,
    };
  }
  // Rounding accepts 33.3% three times.
  const total = calculateSum(measuredTerms.map(({ amount }) => amount));
  return firstTerm.unit === 'percent' && Math.round(total) !== TOTAL_PERCENT
    ? { code: 'percentTotal', total: Number(total.toFixed(2)) }
    : null;
}

/** Gives each trace amount 1%, and shares the rest among the measured terms. */
function assignPercents(terms) {
  const measuredTerms = terms.filter(term => !isTrace(term));
  const percents = distributePercents(
    measuredTerms.map(({ amount }) => amount ?? 1),
    TOTAL_PERCENT - (terms.length - measuredTerms.length) * MIN_PERCENT,
  );
  return terms.map(term => ({
    text: term.text,
    paintText: term.paintText,
    isTrace: isTrace(term),
    percent: percents[measuredTerms.indexOf(term)] ?? MIN_PERCENT,
  }));
}

/**
 * Parses a mixing instruction from a kit manual, such as "XF-2:7 + XF-23:3".
 * @returns {{terms: {text, paintText, isTrace, percent}[], error: {code: string} | null}}
 *   terms is empty for empty text and on error. An error carries the values that its message names.
 */
export function parseKitRecipe(text) {
  const characterCount = countCharacters(text);
  if (characterCount > MAX_RECIPE_LENGTH) {
    return createFailure({
      code: 'tooLong',
      characterCount,
      maxLength: MAX_RECIPE_LENGTH,
    });
  }
  const normalizedText = normalizeRecipeText(text);
  if (normalizedText === '') {
    return { terms: [], error: null };
  }
  const { terms, error: readError } = readTerms(normalizedText);
  const error = readError ?? findRecipeError(terms);
  return error ? createFailure(error) : { terms: assignPercents(terms), error };
}
