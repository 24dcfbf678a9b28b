import paints from '../../assets/catalog.json';
import standards from '../../assets/standards.json';
import { findColorConflict } from '../../scripts/catalog/auditColor';
import { listNamedFamilies } from '../../scripts/catalog/colorWords';
import { readTables } from '../../scripts/catalog/readTables';

const { colorCorrections, attributeCorrections } = readTables();
const paintsById = new Map(paints.map(paint => [paint.id, paint]));
const keptIds = new Set(
  colorCorrections.filter(row => row.basis === 'kept').map(row => row.id),
);

function findPaint(code) {
  return paints.find(paint => paint.code === code);
}

test('a HEX contradicts its name only where the corrections table keeps it', () => {
  const conflicts = paints.filter(
    paint => !keptIds.has(paint.id) && findColorConflict(paint, standards),
  );
  expect(conflicts).toEqual([]);
});

test('an opaque paint is in a family that its name states', () => {
  const mismatches = paints
    .filter(
      paint =>
        paint.mixable && paint.type !== 'metallic' && !keptIds.has(paint.id),
    )
    // A standard's number overrules a color word: RLM 81 "Brown Violet" is olive.
    .filter(paint => !/\b(FS|RAL|RLM|BS|ANA) \d/.test(paint.names.en))
    .filter(({ names, colorFamily }) => {
      const families = listNamedFamilies(names.en);
      return families.length > 0 && !families.includes(colorFamily);
    });
  expect(mismatches).toEqual([]);
});

test.each([
  ['C12', 'Olive Drab (1)', 'green'],
  ['C39', 'Dark Yellow (Sandy Yellow)', 'yellow'],
  ['C41', 'Red Brown', 'brown'],
  ['H321', 'Light Brown', 'brown'],
  ['H332', 'Light Aircraft Gray BS 381C 627', 'grey'],
  ['C74', 'Air Superiority Blue', 'blue'],
  ['XF-65', 'Field Grey', 'grey'],
  ['XF-1', 'Flat Black', 'black'],
  ['C8', 'Silver', 'metal'],
  ['C47', 'Clear Red', 'clear'],
])('%s %s is in the family %s', (code, en, colorFamily) => {
  expect(findPaint(code)).toMatchObject({ names: { en }, colorFamily });
});

test('every color correction is applied', () => {
  expect(
    colorCorrections.map(({ id }) => [id, paintsById.get(id).hex]),
  ).toEqual(colorCorrections.map(({ id, hex }) => [id, hex || null]));
});

test.each(attributeCorrections)(
  '$id has the corrected $field',
  ({ id, field, value }) => {
    expect(paintsById.get(id)).toHaveProperty(field, value);
  },
);

test('every correction gives a reason', () => {
  const corrections = [...colorCorrections, ...attributeCorrections];
  expect(corrections.filter(row => row.reason === '')).toEqual([]);
});
