import { convertHexToLch } from '../color/colorFamily';

/** The chromatic families around the hue circle, then the neutrals and the special finishes. */
export const FAMILIES_BY_HUE = [
  'red',
  'orange',
  'brown',
  'yellow',
  'green',
  'blue',
  'purple',
  'white',
  'grey',
  'black',
  'metal',
  'clear',
];

const NEUTRAL_FAMILIES = ['white', 'grey', 'black'];
const HUE_BAND_DEGREES = 20;
const LIGHTNESS_STEP = 2;
const LIGHTNESS_STEP_COUNT = 100 / LIGHTNESS_STEP + 1;
// Reds start at a CIELAB hue of 350 degrees and continue through 0.
const HUE_OFFSET_DEGREES = 10;
const COLORLESS_RANK = (360 / HUE_BAND_DEGREES) * LIGHTNESS_STEP_COUNT;

const ranksByPaint = new WeakMap();

function calculateColorRank({ hex, colorFamily }) {
  if (hex === null) {
    return COLORLESS_RANK;
  }
  const { lightness, hue } = convertHexToLch(hex);
  const hueBand = NEUTRAL_FAMILIES.includes(colorFamily)
    ? 0
    : Math.floor(((hue + HUE_OFFSET_DEGREES) % 360) / HUE_BAND_DEGREES);
  return (
    hueBand * LIGHTNESS_STEP_COUNT +
    Math.round((100 - lightness) / LIGHTNESS_STEP)
  );
}

/** Returns an integer that orders the paints of one color family by hue, then from light to dark. */
export function getColorRank(paint) {
  let rank = ranksByPaint.get(paint);
  if (rank === undefined) {
    rank = calculateColorRank(paint);
    ranksByPaint.set(paint, rank);
  }
  return rank;
}
