import { calculateDeltaE } from '../../src/utils/color/deltaE';
import { convertHexToLab } from '../../src/utils/color/lab';
import { findNamedStandards } from '../../src/utils/standards/findNamedStandards';
import { listNamedFamilies } from './colorWords';
import { matchesFamily } from './matchesFamily';

// Makers lighten colors for scale on purpose, so lightness gets more tolerance.
const MAX_STANDARD_DELTA_E = 15;
const MAX_STANDARD_CHROMATIC_DELTA_E = 9;
const AUDITED_TYPES = ['acrylic', 'lacquer', 'enamel', 'primer'];

function matchesStandard(hex, standard) {
  const lab = convertHexToLab(hex);
  const standardLab = convertHexToLab(standard.hex);
  return (
    calculateDeltaE(lab, standardLab) <= MAX_STANDARD_DELTA_E &&
    calculateDeltaE({ ...lab, l: standardLab.l }, standardLab) <=
      MAX_STANDARD_CHROMATIC_DELTA_E
  );
}

/**
 * Compares the HEX of an opaque, non-metallic paint with its English name.
 * @returns {'standard'|'colorWord'|null} What the HEX contradicts, if anything.
 */
export function findColorConflict(paint, standards) {
  const { hex, names, type, category } = paint;
  if (hex === null || !AUDITED_TYPES.includes(type) || category === 'wash') {
    return null;
  }
  const namedStandards = findNamedStandards(names.en, standards);
  if (namedStandards.length > 0) {
    return namedStandards.some(standard => matchesStandard(hex, standard))
      ? null
      : 'standard';
  }
  const families = listNamedFamilies(names.en);
  const isConsistent =
    families.length === 0 ||
    families.some(family => matchesFamily(hex, family));
  return isConsistent ? null : 'colorWord';
}
