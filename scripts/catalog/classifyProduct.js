import { isColorless } from './selectProducts';

const FINISHES_BY_SOURCE_LABEL = new Map([
  ['Gloss', 'gloss'],
  ['Satin', 'semiGloss'],
  ['Matte', 'flat'],
  ['Metallic', 'metallic'],
  ['光沢', 'gloss'],
  ['高光沢', 'gloss'],
  ['7分光沢', 'semiGloss'],
  ['半光沢', 'semiGloss'],
  ['つや消し', 'flat'],
  ['メタリック', 'metallic'],
  ['パール', 'pearl'],
  ['偏光パール', 'pearl'],
]);
const THINNER_NAME =
  /thinner|solvent|reducer|brush master|metallic master|moderate/i;

function getCategory(product) {
  switch (product.role) {
    case 'primer':
      return 'primer';
    case 'varnish':
      return 'topCoat';
    case 'pigment':
      return 'pigment';
    case 'cleaner':
      return 'thinner';
    case 'medium':
      return THINNER_NAME.test(product.name_en) ? 'thinner' : 'additive';
    default:
      return ['Wash', 'Shade', 'Ink', 'Contrast'].includes(product.type)
        ? 'wash'
        : product.rangeRow.category;
  }
}

function getFinish(product, category, japaneseFinish) {
  if (['thinner', 'additive', 'pigment'].includes(category)) {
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
    FINISHES_BY_SOURCE_LABEL.get(japaneseFinish) ??
    FINISHES_BY_SOURCE_LABEL.get(product.finish) ??
    null
  );
}

function getType(product, category, finish) {
  if (category === 'primer') {
    return 'primer';
  }
  if (['thinner', 'additive', 'pigment'].includes(category)) {
    return 'auxiliary';
  }
  if (category === 'topCoat' || finish === 'clear') {
    return 'clear';
  }
  return finish === 'metallic' || finish === 'pearl'
    ? 'metallic'
    : product.rangeRow.type;
}

export function classifyProduct(product, japaneseFinish) {
  const category = getCategory(product);
  const finish = getFinish(product, category, japaneseFinish);
  return {
    type: getType(product, category, finish),
    category,
    finish,
    solvent: product.rangeRow.solvent || null,
  };
}
