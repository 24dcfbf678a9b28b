import { isColorless } from './sourceProduct';

const FINISHES_BY_SOURCE_LABEL = new Map([
  ['Gloss', 'gloss'],
  ['Satin', 'semiGloss'],
  ['Matte', 'flat'],
  ['Metallic', 'metallic'],
  ['光沢', 'gloss'],
  ['半光沢', 'semiGloss'],
  ['つや消し', 'flat'],
  ['メタリック', 'metallic'],
  ['パール', 'pearl'],
]);
const AUXILIARY_CATEGORIES = ['thinner', 'additive', 'pigment'];
const CATEGORIES_BY_ROLE = new Map([
  ['primer', 'primer'],
  ['varnish', 'topCoat'],
  ['pigment', 'pigment'],
  ['cleaner', 'thinner'],
  ['texture', 'wash'],
]);
const WASH_SOURCE_TYPES = ['Wash', 'Shade', 'Ink', 'Contrast'];
const EFFECT_NAME = /\b(washable|effect)\b/i;
const THINNER_NAME =
  /thinner|solvent|reducer|white spirit|(brush|metallic) master|moderate plus|color mix/i;

function getCategory({ role, type, name_en: name, rangeRow }) {
  if (role === 'medium') {
    return THINNER_NAME.test(name) ? 'thinner' : 'additive';
  }
  const isWash = WASH_SOURCE_TYPES.includes(type) || EFFECT_NAME.test(name);
  return CATEGORIES_BY_ROLE.get(role) ?? (isWash ? 'wash' : rangeRow.category);
}

function getFinish(product, category, japaneseFinish) {
  if (AUXILIARY_CATEGORIES.includes(category)) {
    return null;
  }
  if (/pearl|colour-shift/.test(product.effects)) {
    return 'pearl';
  }
  if (product.effects.includes('metallic')) {
    return 'metallic';
  }
  if (
    product.opacity === 'transparent' &&
    category !== 'wash' &&
    !isColorless(product)
  ) {
    return 'clear';
  }
  return (
    FINISHES_BY_SOURCE_LABEL.get(product.finish) ??
    FINISHES_BY_SOURCE_LABEL.get(japaneseFinish) ??
    null
  );
}

function getType(product, category, finish) {
  if (category === 'primer') {
    return 'primer';
  }
  if (AUXILIARY_CATEGORIES.includes(category)) {
    return 'auxiliary';
  }
  if (category === 'topCoat' || finish === 'clear') {
    return 'clear';
  }
  return finish === 'metallic' || finish === 'pearl'
    ? 'metallic'
    : product.rangeRow.type;
}

/**
 * Derives a source product's type, category, finish and solvent.
 * @param {string} [japaneseFinish] Used where the product states no finish.
 * @param {object} corrections Corrected values by field name.
 */
export function classifyProduct(product, japaneseFinish, corrections) {
  const category = corrections.category ?? getCategory(product);
  const finish =
    corrections.finish ?? getFinish(product, category, japaneseFinish);
  return {
    type: getType(product, category, finish),
    category,
    finish,
    solvent: product.rangeRow.solvent || null,
  };
}
