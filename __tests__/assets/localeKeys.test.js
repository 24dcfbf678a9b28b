import credits from '../../assets/credits.json';
import en from '../../assets/locales/en.json';
import standards from '../../assets/standards.json';
import { TARGET_KINDS } from '../../src/redux/searchOptionsSlice';
import {
  CATEGORIES,
  COLOR_FAMILIES,
  FINISHES,
  PAINT_TYPES,
  SOLVENTS,
} from '../../src/utils/catalog/paintAttributes';
import { INVENTORY_SORT_KEYS } from '../../src/utils/inventory/sortKeys';
import { FREE_LIMITS } from '../../src/utils/records/limits';
import { RECORD_SCHEMAS, THEMES } from '../../src/utils/records/schemas';
import {
  readSourceText,
  readStrings,
  removePluralSuffix,
} from '../support/localeStrings';

const NAMESPACE = `(?:${Object.keys(en).join('|')})`;
const LIMIT_NAMES = [...Object.keys(FREE_LIMITS), 'statistics'];
const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS);

const sourceText = readSourceText();
const definedKeys = Array.from(readStrings('en').keys(), removePluralSuffix);

function findInSource(pattern) {
  return Array.from(sourceText.matchAll(pattern), match => match[1]);
}

// The first argument of t(), and keys that reach it through a variable.
const literalKeys = new Set([
  ...findInSource(/\bt\(\s*'([^']+)'/g),
  ...findInSource(new RegExp(`'(${NAMESPACE}\\.[\\w.]+)'`, 'g')),
]);

// The template literal `paint.type.${type}` becomes /^paint\.type\.\w+$/.
const keyPatterns = findInSource(new RegExp(`\`(${NAMESPACE}\\.[^\`]+)\``, 'g'))
  .filter(template => template.includes('${'))
  .map(template => {
    const source = template
      .split(/\$\{.+?\}/)
      .map(part => part.replaceAll('.', '\\.'))
      .join('\\w+');
    return new RegExp(`^${source}$`);
  });

test('every literal key in src/ is defined', () => {
  expect(literalKeys).toContain('common.cancel');
  expect(
    Array.from(literalKeys).filter(key => !definedKeys.includes(key)),
  ).toEqual([]);
});

test('every key template in src/ matches a defined key', () => {
  expect(
    keyPatterns.filter(pattern => !definedKeys.some(key => pattern.test(key))),
  ).toEqual([]);
});

test('every defined key is used in src/', () => {
  const isUsed = key =>
    literalKeys.has(key) || keyPatterns.some(pattern => pattern.test(key));

  expect(definedKeys.filter(key => !isUsed(key))).toEqual([]);
});

test.each([
  ['paint.type', PAINT_TYPES],
  ['paint.solvent', SOLVENTS],
  ['paint.finish', FINISHES],
  ['paint.colorFamily', COLOR_FAMILIES],
  ['paint.category', CATEGORIES],
  ['search.targetKind', TARGET_KINDS],
  ['search.prompt', TARGET_KINDS],
  ['inventory.sort', INVENTORY_SORT_KEYS],
  ['inventory.sortDescription', INVENTORY_SORT_KEYS],
  ['settings.themes', THEMES],
  ['paywall.limit', LIMIT_NAMES],
  ['paywall.feature', LIMIT_NAMES],
  ['backup.collection', COLLECTION_NAMES],
  ['recovery.part', [...COLLECTION_NAMES, 'settings', 'purchase']],
  ['standards.system', standards.map(({ system }) => system)],
  ['credits.provides', credits.map(({ provides }) => provides)],
])('%s has one label for each enum value', (groupKey, values) => {
  const groupKeys = definedKeys.filter(key => key.startsWith(`${groupKey}.`));

  expect(new Set(groupKeys)).toEqual(
    new Set(values.map(value => `${groupKey}.${value}`)),
  );
});
