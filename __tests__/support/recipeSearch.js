import { mixColors } from '../../src/utils/color/mixColors';

/** Creates a pool of one solvent from {id: hex}. */
export function createPool(hexById, solvent = 'lacquer') {
  return Object.entries(hexById).map(([id, hex]) => ({ id, hex, solvent }));
}

export function getRecipeIds({ components }) {
  return components.map(component => component.catalogId).sort();
}

/** Returns a recipe's components as [{hex, percent}]. */
export function resolveComponents({ components }, paints) {
  return components.map(({ catalogId, percent }) => ({
    hex: paints.find(paint => paint.id === catalogId).hex,
    percent,
  }));
}

/** Mixes paints of a pool, given as {id: percent}. */
export function mixPoolPaints(paints, percentById) {
  const components = Object.entries(percentById).map(
    ([catalogId, percent]) => ({
      catalogId,
      percent,
    }),
  );
  return mixColors(resolveComponents({ components }, paints));
}
