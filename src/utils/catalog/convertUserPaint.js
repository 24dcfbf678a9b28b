import { getColorFamily } from '../color/colorFamily';

const TRAITS_BY_FINISH = {
  metallic: { type: 'metallic', colorFamily: 'metal' },
  pearl: { type: 'metallic', colorFamily: 'metal' },
  clear: { type: 'clear', colorFamily: 'clear', mixable: false },
};

/** Converts a UserPaint record to the shape of a CatalogPaint. */
export function convertUserPaint(userPaint) {
  const { id, maker, code, name, hex, solvent, finish, isDeleted } = userPaint;
  return {
    id,
    maker,
    range: '',
    code,
    names: { en: name },
    hex,
    type: solvent === 'lacquer' || solvent === 'enamel' ? solvent : 'acrylic',
    colorFamily: getColorFamily(hex),
    category: 'bottleColor',
    finish,
    solvent,
    barcodes: [],
    mixable: solvent !== null,
    isCore: false,
    isUserPaint: true,
    isDeleted,
    ...TRAITS_BY_FINISH[finish],
  };
}
