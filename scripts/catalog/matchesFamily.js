import {
  convertHexToLch,
  getColorFamily,
} from '../../src/utils/color/colorFamily';

function isHueBetween(hue, start, end) {
  return start < end ? hue >= start && hue <= end : hue >= start || hue <= end;
}

/** Many military colors are too dull or dark for their hue to be meaningful. */
function matchesHue({ lightness, chroma, hue }, start, end) {
  const isHueUncertain = chroma < (lightness < 18 ? 16 : 7);
  return isHueUncertain ? lightness > 3 : isHueBetween(hue, start, end);
}

// The CIELCh region that a maker could call by each family's name. The regions
// overlap, and are wider than those of getColorFamily.
const RULES_BY_FAMILY = {
  red: color => matchesHue(color, 325, 62),
  orange: color => matchesHue(color, 30, 90),
  yellow: color => matchesHue(color, 58, 115) && color.lightness > 42,
  green: color => matchesHue(color, 78, 230),
  // Pale "duck egg" blues are greenish.
  blue: color => matchesHue(color, color.chroma < 21 ? 160 : 175, 312),
  // The "violet" of Luftwaffe names such as Grey Violet is not a purple.
  purple: ({ chroma, hue }) => chroma >= 7 && isHueBetween(hue, 275, 25),
  brown: color => matchesHue(color, 5, 102) && color.chroma < 65,
  // Greys lean to blue, green or brown, but teal is a fault of the source.
  grey: ({ chroma, hue }) => chroma < (isHueBetween(hue, 165, 222) ? 13 : 24),
  black: ({ lightness, chroma }) => lightness < 38 && chroma < 16,
  white: ({ lightness, chroma }) => lightness > 75 && chroma < 26,
};

/** Tells whether `hex` could reasonably be called by the name of `family`. */
export function matchesFamily(hex, family) {
  return (
    getColorFamily(hex) === family ||
    RULES_BY_FAMILY[family](convertHexToLch(hex))
  );
}
