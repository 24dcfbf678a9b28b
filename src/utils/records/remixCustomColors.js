import { calculateHexDeltaE, roundDeltaE } from '../color/deltaE';
import { mixColors } from '../color/mixColors';

/**
 * Lists `{id, hex, deltaE}` for each custom color whose hex changes when the paint editedPaint.id
 * takes editedPaint.hex. A color that has a paint unknown to catalog cannot be mixed, and is omitted.
 */
export function remixCustomColors(customColors, editedPaint, catalog) {
  const getHex = id =>
    id === editedPaint.id ? editedPaint.hex : catalog.getPaint(id)?.hex;

  return customColors
    .filter(({ components }) =>
      components.some(({ catalogId }) => catalogId === editedPaint.id),
    )
    .flatMap(({ id, components, targetHex, hex: previousHex }) => {
      const colors = components.map(({ catalogId, percent }) => ({
        hex: getHex(catalogId),
        percent,
      }));
      const hex = colors.every(color => color.hex)
        ? mixColors(colors)
        : previousHex;
      const deltaE =
        targetHex && roundDeltaE(calculateHexDeltaE(targetHex, hex));
      return hex === previousHex ? [] : [{ id, hex, deltaE }];
    });
}
