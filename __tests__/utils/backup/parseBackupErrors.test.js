import fc from 'fast-check';
import { MAX_BACKUP_BYTES } from '../../../src/utils/backup/backupFormat';
import { parseBackup } from '../../../src/utils/backup/parseBackup';
import { editBackupText, VERSION_1_TEXT } from '../../support/backupFiles';

function getParseError(text) {
  try {
    parseBackup(text);
    return null;
  } catch ({ code, details }) {
    return { code, ...details };
  }
}

test.each([
  ['an empty file', ' \r\n', 'empty'],
  ['a CSV file', 'code,name\nC1,White', 'notBackup'],
  ['a JSON array', '[]', 'notBackup'],
  ['the JSON of another app', '{"name": "x"}', 'notBackup'],
  ['a truncated file', VERSION_1_TEXT.slice(0, 900), 'truncated'],
  ['a trailing comma', '{"schemaVersion": 1,}', 'notJson'],
  [
    'a Latin-1 file',
    Buffer.from('{"note": "Café"}', 'latin1').toString(),
    'notUtf8',
  ],
  [
    'an oversized file',
    VERSION_1_TEXT.padEnd(MAX_BACKUP_BYTES + 1),
    'tooLarge',
  ],
  [
    'a file that is oversized in bytes but not in characters',
    VERSION_1_TEXT.replace('Café', '塗'.repeat(MAX_BACKUP_BYTES / 3)),
    'tooLarge',
  ],
  ['deep nesting', `{"a":${'['.repeat(1e6)}${']'.repeat(1e6)}}`, 'tooDeep'],
  ['a newer version of any shape', '{"schemaVersion": 2}', 'newerVersion'],
])('refuses %s', (title, text, code) => {
  expect(getParseError(text)).toEqual({ code });
});

test.each([
  ['schemaVersion', { schemaVersion: '1' }],
  ['schemaVersion', { schemaVersion: 0 }],
  ['exportedAt', { exportedAt: 'yesterday' }],
  ['ownedPaints', { ownedPaints: {} }],
  ['shoppingItems', { shoppingItems: undefined }],
  ['settings.dropMl', { settings: { dropMl: 5 } }],
  ['settings.language', { settings: { language: 'fr' } }],
])('names the invalid field %s in %j', (fieldName, changes) => {
  const text = editBackupText(file => Object.assign(file, changes));

  expect(getParseError(text)).toEqual({ code: 'invalidField', fieldName });
});

test.each([
  ['ownedPaints', 1, 'quantity', '2'],
  ['ownedPaints', 1, 'quantity', 1000],
  ['ownedPaints', 2, 'note', 5],
  ['ownedPaints', 0, 'addedAt', '01/09/2027'],
  ['ownedPaints', 0, 'addedAt', '2027-13-09T12:30:00Z'],
  ['ownedPaints', 0, 'addedAt', '2027-02-30T12:30:00.000Z'],
  ['shoppingItems', 0, 'quantity', 0],
  ['shoppingItems', 0, 'catalogId', undefined],
  ['customColors', 0, 'hex', '#12GG00'],
  ['customColors', 0, 'name', 'x'.repeat(41)],
  ['customColors', 0, 'components', [null, null]],
  ['userPaints', 0, 'id', 'mr-hobby/white-mr-color'],
  ['barcodeLinks', 0, 'barcode', '123'],
])(
  'names %s[%i].%s when it is %j',
  (collectionName, index, fieldName, value) => {
    const text = editBackupText(file =>
      Object.assign(file[collectionName][index], { [fieldName]: value }),
    );

    expect(getParseError(text)).toEqual({
      code: 'invalidRecord',
      collectionName,
      index,
      fieldName,
    });
  },
);

test('names an entry that is not an object', () => {
  const text = editBackupText(file => file.ownedPaints.push(null));

  expect(getParseError(text)).toEqual({
    code: 'notRecord',
    collectionName: 'ownedPaints',
    index: 3,
  });
});

test('gives the total of percents that do not total 100', () => {
  const text = editBackupText(file =>
    Object.assign(file.customColors[0].components[0], { percent: 70 }),
  );

  expect(getParseError(text)).toMatchObject({
    code: 'percentTotal',
    index: 0,
    total: 95,
  });
});

test.each(['id', 'catalogId'])(
  'names the record that repeats an earlier %s',
  fieldName => {
    const text = editBackupText(({ ownedPaints }) =>
      Object.assign(ownedPaints[2], { [fieldName]: ownedPaints[0][fieldName] }),
    );

    expect(getParseError(text)).toEqual({
      code: 'duplicate',
      collectionName: 'ownedPaints',
      index: 2,
      fieldName,
    });
  },
);

test('reports a file cut at any position as truncated', () => {
  const cutIndex = fc.integer({ min: 1, max: VERSION_1_TEXT.lastIndexOf('}') });

  fc.assert(
    fc.property(
      cutIndex,
      index =>
        getParseError(VERSION_1_TEXT.slice(0, index)).code === 'truncated',
    ),
    { seed: 1 },
  );
});
