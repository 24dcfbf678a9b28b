import { calculateSum } from '../collections/calculateSum';

export const DONUT_SIZE = 100;

const CENTER = DONUT_SIZE / 2;
// Leaves room for the slice outline inside the view box.
const OUTER_RADIUS = 49;
const INNER_RADIUS = 33;
const GAP_DEGREES = 2.5;
// Keeps one paint in thousands visible.
const MIN_SWEEP_DEGREES = 1.5;

/** Returns `{startDegrees, sweepDegrees}` for each positive count, clockwise from the top. */
export function calculateSliceAngles(counts) {
  const totalCount = calculateSum(counts);
  const sharedDegrees = 360 - counts.length * (GAP_DEGREES + MIN_SWEEP_DEGREES);
  let nextStartDegrees = GAP_DEGREES / 2;

  return counts.map(count => {
    const startDegrees = nextStartDegrees;
    const sweepDegrees =
      MIN_SWEEP_DEGREES + (sharedDegrees * count) / totalCount;
    nextStartDegrees += sweepDegrees + GAP_DEGREES;
    return { startDegrees, sweepDegrees };
  });
}

function formatPoint(radius, degrees) {
  const radians = (degrees * Math.PI) / 180;
  const x = CENTER + radius * Math.sin(radians);
  const y = CENTER - radius * Math.cos(radians);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path of one slice in a square view box of side DONUT_SIZE. */
export function getSlicePath({ startDegrees, sweepDegrees }) {
  const endDegrees = startDegrees + sweepDegrees;
  const largeArcFlag = sweepDegrees > 180 ? 1 : 0;
  return [
    `M ${formatPoint(OUTER_RADIUS, startDegrees)}`,
    `A ${OUTER_RADIUS} ${OUTER_RADIUS} 0 ${largeArcFlag} 1 ${formatPoint(OUTER_RADIUS, endDegrees)}`,
    `L ${formatPoint(INNER_RADIUS, endDegrees)}`,
    `A ${INNER_RADIUS} ${INNER_RADIUS} 0 ${largeArcFlag} 0 ${formatPoint(INNER_RADIUS, startDegrees)}`,
    'Z',
  ].join(' ');
}
