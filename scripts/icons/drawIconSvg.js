import { CHIP_FAN } from '../../src/utils/brand/chipFan';

const { chipPath, chips, pivot } = CHIP_FAN;
// Wider than the outline on the Paywall, so that the chips stay distinct at launcher size.
const GAP_WIDTH = 3.5;

function drawChip(angle, attributes) {
  return `<path d="${chipPath}" transform="rotate(${angle} ${pivot.x} ${pivot.y})" ${attributes} />`;
}

/** Draws one chip with the later chips and the rivet cut out, so the gaps are transparent. */
function drawVisibleChip(chipIndex, fill) {
  const { angle } = chips[chipIndex];
  const cutouts = chips
    .slice(chipIndex + 1)
    .map(laterChip =>
      drawChip(
        laterChip.angle,
        `stroke="black" stroke-width="${2 * GAP_WIDTH}"`,
      ),
    );
  return `
    <mask id="mask${chipIndex}">
      <rect width="${CHIP_FAN.width}" height="${2 * CHIP_FAN.height}" fill="white" />
      ${cutouts.join('')}
      <circle cx="${pivot.x}" cy="${pivot.y}" r="${CHIP_FAN.rivetRadius}" />
    </mask>
    <g mask="url(#mask${chipIndex})">${drawChip(angle, `fill="${fill}"`)}</g>`;
}

/**
 * Draws the chip fan centered on a square.
 * @param {object} options
 * @param {number} options.pixelSize Side of the square.
 * @param {number} options.markScale Width of the fan as a fraction of pixelSize.
 * @param {string[]} [options.chipFills] One CSS color for each chip.
 * @param {string} [options.background] CSS color; transparent by default.
 */
export function drawIconSvg({
  pixelSize,
  markScale,
  chipFills = chips.map(({ hex }) => hex),
  background = 'transparent',
}) {
  const viewSize = CHIP_FAN.width / markScale;
  const left = (CHIP_FAN.width - viewSize) / 2;
  const top = (CHIP_FAN.height - viewSize) / 2;
  return `
    <svg width="${pixelSize}" height="${pixelSize}" viewBox="${left} ${top} ${viewSize} ${viewSize}"
      style="display: block; background: ${background}">
      ${chipFills.map((fill, chipIndex) => drawVisibleChip(chipIndex, fill)).join('')}
    </svg>`;
}
