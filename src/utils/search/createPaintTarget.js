import { getPaintAppearance } from '../catalog/getPaintAppearance';

/** Returns the search target for a paint that has a color. */
export function createPaintTarget(paint, label) {
  return {
    hex: paint.hex,
    label,
    paintId: paint.id,
    isMetallic: getPaintAppearance(paint) === 'metallic',
  };
}
