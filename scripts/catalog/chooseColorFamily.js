import { getColorFamily } from '../../src/utils/color/colorFamily';
import { listNamedFamilies } from './colorWords';
import { matchesFamily } from './matchesFamily';

/**
 * Chooses the family of a paint that is not colorless. The name settles a
 * borderline color: a dull "Olive Drab" is green, though its HEX is nearly grey.
 * @returns {string|undefined} Undefined without a HEX or a color word.
 */
export function chooseColorFamily({ name, hex, type }) {
  if (type === 'metallic') {
    return 'metal';
  }
  // The family `clear` without a HEX would mean that the paint is colorless.
  if (type === 'clear' && hex !== null) {
    return 'clear';
  }
  const namedFamilies = listNamedFamilies(name);
  if (hex === null) {
    return namedFamilies[0];
  }
  return (
    namedFamilies.find(family => matchesFamily(hex, family)) ??
    getColorFamily(hex)
  );
}
