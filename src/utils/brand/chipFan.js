/**
 * The app's mark: paint chips that share one outline and rotate about one pivot.
 * The Paywall and the app icons are drawn from this geometry.
 */
export const CHIP_FAN = {
  width: 220,
  height: 160,
  pivot: { x: 110, y: 134 },
  // Rounded at the top, and a semicircle around the pivot at the bottom.
  chipPath:
    'M99 6h22a11 11 0 0 1 11 11v117a22 22 0 0 1-44 0V17A11 11 0 0 1 99 6z',
  outlineWidth: 2.5,
  rivetRadius: 5,
  chips: [
    { hex: '#E60012', angle: -40 },
    { hex: '#EE7800', angle: -24 },
    { hex: '#FFE100', angle: -8 },
    { hex: '#00873C', angle: 8 },
    { hex: '#008CD6', angle: 24 },
    { hex: '#004EA2', angle: 40 },
  ],
};
