import fc from 'fast-check';
import { FINISHES, SOLVENTS } from '../../src/utils/catalog/paintAttributes';
import { isName } from '../../src/utils/records/fieldRules';
import { SHOPPING_SOURCES, THEMES } from '../../src/utils/records/schemas';
import { LANGUAGES } from '../../src/utils/i18n/languages';

const createRecord = fields => fc.record(fields, { noNullPrototype: true });
const createList = (fields, selector, maxLength) =>
  fc.uniqueArray(createRecord(fields), { selector, maxLength, size: 'max' });

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '__proto__',
    '{{x}} $t(a)',
    '\\"[{'.repeat(9),
    '\uFFFD',
    '\uD800',
    'a\r\nb',
    '𠮷',
  ),
);
const note = fc.oneof(text, fc.constant('残り半分 '.repeat(150)));
const name = text.filter(isName);
const hex = fc.stringMatching(/^#[0-9A-F]{6}$/);
const timestamp = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());
// A small id space, so that two generated states overlap.
const createId = prefix => fc.nat(60).map(index => `${prefix}${index}`);
const catalogId = createId('paint-');
const components = fc
  .tuple(
    fc.uniqueArray(catalogId, { minLength: 2, maxLength: 4 }),
    fc.integer({ min: 1, max: 33 }),
  )
  .map(([ids, percent]) =>
    ids.map((id, index) => ({
      catalogId: id,
      percent: index === 0 ? 100 - percent * (ids.length - 1) : percent,
    })),
  );

/** Any record state that the app can store, including lists above the free limits. */
export const recordStateArbitrary = createRecord({
  ownedPaints: createList(
    {
      id: fc.uuid(),
      catalogId,
      quantity: fc.nat(999),
      note,
      addedAt: timestamp,
    },
    record => record.catalogId,
    40,
  ),
  shoppingItems: createList(
    {
      id: fc.uuid(),
      catalogId,
      quantity: fc.integer({ min: 1, max: 999 }),
      checked: fc.boolean(),
      source: fc.constantFrom(...SHOPPING_SOURCES),
      addedAt: timestamp,
    },
    record => record.catalogId,
    15,
  ),
  customColors: createList(
    {
      id: createId('color-'),
      name,
      note,
      hex,
      components,
      targetHex: fc.option(hex),
      deltaE: fc.option(fc.nat(999).map(tenths => tenths / 10)),
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    record => record.id,
    10,
  ),
  userPaints: createList(
    {
      id: createId('user/'),
      maker: fc.oneof(name, fc.constant('')),
      code: fc.oneof(name, fc.constant('')),
      name,
      hex,
      solvent: fc.constantFrom(null, ...SOLVENTS),
      finish: fc.constantFrom(null, ...FINISHES),
      isDeleted: fc.boolean(),
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    record => record.id,
    8,
  ),
  barcodeLinks: createList(
    { barcode: fc.stringMatching(/^(\d{8}|\d{13})$/), catalogId },
    record => record.barcode,
    5,
  ),
  settings: createRecord({
    language: fc.constantFrom(null, ...LANGUAGES),
    theme: fc.constantFrom(...THEMES),
    dropMl: fc.double({ min: 0.01, max: 0.2, noNaN: true }),
    hasSeenNotice: fc.constant(true),
  }),
});
