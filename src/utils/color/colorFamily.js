import { convertHexToLab } from './lab';

// All thresholds are in CIELCh (D65). Hue is in degrees.
const BLACK_MAX_LIGHTNESS = 22;
const WHITE_MIN_LIGHTNESS = 90;

/** Converts a HEX color to CIELCh, with `hue` in [0, 360). */
export function convertHexToLch(hex) {
  const { l, a, b } = convertHexToLab(hex);
  const hue = ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
  return { lightness: l, chroma: Math.hypot(a, b), hue };
}

/** A cool or light color still reads as neutral at a higher chroma. */
function getNeutralMaxChroma({ lightness, hue }) {
  if (lightness >= WHITE_MIN_LIGHTNESS) {
    return 12;
  }
  const isCool = hue >= 140 && hue < 300;
  return isCool || lightness > 55 ? 11 : 7;
}

function getNeutralFamily({ lightness }) {
  if (lightness < BLACK_MAX_LIGHTNESS) {
    return 'black';
  }
  return lightness >= WHITE_MIN_LIGHTNESS ? 'white' : 'grey';
}

function getChromaticFamily({ lightness, chroma, hue }) {
  if (hue < 22 || hue >= 350) {
    return 'red';
  }
  if (hue < 46) {
    return chroma < 32 && lightness < 60 ? 'brown' : 'red';
  }
  if (hue < 72) {
    const isOrange = lightness >= (chroma >= 50 ? 52 : 72);
    return isOrange ? 'orange' : 'brown';
  }
  if (hue < 103) {
    if (lightness >= 62) {
      return 'yellow';
    }
    // Dark, dull yellows are olives, which modelers count as greens.
    return hue >= 90 && lightness < 50 ? 'green' : 'brown';
  }
  if (hue < 195) {
    return 'green';
  }
  // CIELAB hue bends toward purple as a blue gains chroma: #0000FF is at 306.
  return hue < 296 + chroma / 10 ? 'blue' : 'purple';
}

/**
 * Classifies a color as a modeler would name it.
 * @param {string} hex `#RRGGBB`.
 * @returns {string} A member of COLOR_FAMILIES other than `metal` and `clear`.
 */
export function getColorFamily(hex) {
  const color = convertHexToLch(hex);
  return color.chroma < getNeutralMaxChroma(color)
    ? getNeutralFamily(color)
    : getChromaticFamily(color);
}
