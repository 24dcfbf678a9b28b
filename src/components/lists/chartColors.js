export const COLOR_FAMILY_HEXES = {
  red: '#CC3A31',
  orange: '#E8822A',
  yellow: '#E5B92E',
  green: '#4F7F48',
  blue: '#2F6DB8',
  purple: '#7C55A8',
  brown: '#8B5A3A',
  grey: '#8A9195',
  black: '#0A0A0A',
  white: '#FFFFFF',
  metal: '#C2B9A3',
  clear: '#CFE8EE',
};

/** Of the outline that separates white and black shapes from their card. */
export const OUTLINE_OPACITY = 0.45;

/** Opacities of the text color for slices without a color of their own, largest slice first. */
export const NEUTRAL_SLICE_OPACITIES = [1, 0.72, 0.52, 0.35, 0.2, 0.08];
