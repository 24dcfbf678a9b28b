import { convertHexToLab } from './lab';

// The CIELAB lightness at which black and white text have equal WCAG contrast (4.58).
const EQUAL_CONTRAST_LIGHTNESS = 49.4;

/** Returns black or white, whichever has more contrast on backgroundHex. */
export function getReadableTextColor(backgroundHex) {
  return convertHexToLab(backgroundHex).l > EQUAL_CONTRAST_LIGHTNESS
    ? '#000000'
    : '#FFFFFF';
}
