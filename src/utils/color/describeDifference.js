import { calculateDeltaE, roundDeltaE } from './deltaE';
import { convertHexToLab } from './lab';

const GRADES = [
  { name: 'veryClose', deltaELimit: 1 },
  { name: 'close', deltaELimit: 3 },
  { name: 'similar', deltaELimit: 6 },
];

// Below this CIELAB chroma a color reads as grey, and has a tint, not a vividness.
const MIN_VIVID_CHROMA = 12;
const MIN_NOTICEABLE_DELTA_E = 1;
// A second term is named only if it is at least this fraction of the first.
const MIN_SECOND_TERM_RATIO = 0.5;

/** Grades deltaE as it is displayed, so that the word agrees with the number. */
export function gradeDeltaE(deltaE) {
  const displayedDeltaE = roundDeltaE(deltaE);
  const grade = GRADES.find(({ deltaELimit }) => displayedDeltaE < deltaELimit);
  return grade?.name ?? 'different';
}

function calculateChroma({ a, b }) {
  return Math.hypot(a, b);
}

function createLightnessTerm(target, lab) {
  return {
    name: lab.l > target.l ? 'lighter' : 'darker',
    deltaE: calculateDeltaE(target, { ...target, l: lab.l }),
  };
}

function createTintTerms(target, { a, b }) {
  return [
    {
      name: a > target.a ? 'redder' : 'greener',
      deltaE: calculateDeltaE(target, { ...target, a }),
    },
    {
      name: b > target.b ? 'yellower' : 'bluer',
      deltaE: calculateDeltaE(target, { ...target, b }),
    },
  ];
}

/** Splits the difference from a chromatic target into vividness and hue. */
function createChromaticTerms(target, lab) {
  const chromaRatio = calculateChroma(lab) / calculateChroma(target);
  const vividnessTerm = {
    name: chromaRatio > 1 ? 'moreVivid' : 'duller',
    deltaE: calculateDeltaE(target, {
      l: target.l,
      a: target.a * chromaRatio,
      b: target.b * chromaRatio,
    }),
  };
  if (chromaRatio === 0) {
    return [vividnessTerm];
  }
  const hueOnly = {
    l: target.l,
    a: lab.a / chromaRatio,
    b: lab.b / chromaRatio,
  };
  const [aTerm, bTerm] = createTintTerms(target, hueOnly);
  const isAlongA =
    Math.abs(hueOnly.a - target.a) > Math.abs(hueOnly.b - target.b);
  const hueTerm = {
    name: isAlongA ? aTerm.name : bTerm.name,
    deltaE: calculateDeltaE(target, hueOnly) * Math.min(chromaRatio, 1),
  };
  return [vividnessTerm, hueTerm];
}

/**
 * Names how `hex` differs from `targetHex`, strongest difference first.
 * @returns {string[]} Up to two of lighter, darker, redder, greener, yellower,
 *   bluer, moreVivid and duller. Empty when the colors grade as very close.
 */
export function describeDifference(targetHex, hex) {
  const target = convertHexToLab(targetHex);
  const lab = convertHexToLab(hex);
  if (roundDeltaE(calculateDeltaE(target, lab)) < MIN_NOTICEABLE_DELTA_E) {
    return [];
  }
  const colorTerms =
    calculateChroma(target) < MIN_VIVID_CHROMA
      ? createTintTerms(target, lab)
      : createChromaticTerms(target, lab);
  const [first, second] = [
    createLightnessTerm(target, lab),
    ...colorTerms,
  ].sort((termA, termB) => termB.deltaE - termA.deltaE);
  return second.deltaE >= first.deltaE * MIN_SECOND_TERM_RATIO
    ? [first.name, second.name]
    : [first.name];
}
