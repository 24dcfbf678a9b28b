'worklet';

/**
 * @param {string} hex A valid color in the form #RRGGBB, in either case.
 * @returns {{r: number, g: number, b: number}} Channels from 0 to 255.
 */
export function parseHex(hex) {
  const packedRgb = parseInt(hex.slice(-6), 16);
  return { r: packedRgb >> 16, g: (packedRgb >> 8) & 255, b: packedRgb & 255 };
}

/**
 * @param {{r: number, g: number, b: number}} rgb Integers from 0 to 255.
 * @returns {string} #RRGGBB in upper case.
 */
export function formatHex({ r, g, b }) {
  const packedRgb = (r << 16) | (g << 8) | b;
  return `#${packedRgb.toString(16).padStart(6, '0').toUpperCase()}`;
}
