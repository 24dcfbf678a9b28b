import { normalizeInput } from '../input/normalizeInput';
import { STANDARD_SYSTEMS } from './standardLabels';

// Captures the system and the number, and skips an edition such as 595C or 381C between them.
const QUERY_PATTERN = /^(?:(FS)(?:595[ABC]?)?|(BS)(?:381)?C?|([A-Z]+))?(\d*)$/;
const SEPARATORS = /[\s._:/#\-‐–—−ー]/g;
const FS_NUMBER_LENGTH = 5;

function parseQuery(query) {
  const match = QUERY_PATTERN.exec(
    normalizeInput(query).toUpperCase().replace(SEPARATORS, ''),
  );
  return (
    match && {
      systemPrefix: match[1] ?? match[2] ?? match[3] ?? '',
      digits: match[4],
    }
  );
}

/** @returns {number | null} Lower is better; null is no match. */
function rankNumber({ system, number }, digits) {
  if (digits !== '' && Number(number) === Number(digits)) {
    return 0;
  }
  if (number.startsWith(digits)) {
    return 1;
  }
  // The first digit of an FS number is its sheen, so 16375, 26375 and 36375 are one color.
  const isOtherSheen =
    system === 'FS' &&
    digits.length === FS_NUMBER_LENGTH &&
    number.slice(1) === digits.slice(1);
  return isOtherSheen ? 2 : null;
}

/** Finds standards by system, number or both: "fs36375", "FS 36375", "36375", "rlm". */
export function searchStandards(standards, query) {
  const parsedQuery = parseQuery(query);
  if (!parsedQuery) {
    return [];
  }
  return STANDARD_SYSTEMS.filter(system =>
    system.startsWith(parsedQuery.systemPrefix),
  )
    .flatMap(system => standards.filter(standard => standard.system === system))
    .map((standard, index) => ({
      standard,
      index,
      rank: rankNumber(standard, parsedQuery.digits),
    }))
    .filter(({ rank }) => rank !== null)
    .sort(
      (matchA, matchB) =>
        matchA.rank - matchB.rank || matchA.index - matchB.index,
    )
    .map(({ standard }) => standard);
}
