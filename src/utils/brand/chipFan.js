/**
 * The app's mark: paint chips that share one rectangle and rotate about one pivot.
 * The Paywall and the app icons are drawn from this geometry.
 */
export const CHIP_FAN = {
  width: 220,
  height: 160,
  pivot: { x: 110, y: 134 },
  chip: { x: 88, y: 6, width: 44, height: 146, cornerRadius: 11 },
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
