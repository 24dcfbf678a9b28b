import { parseBackup } from '../../../src/utils/backup/parseBackup';
import { editBackupText, VERSION_1_TEXT } from '../../support/backupFiles';

const VERSION_1_BACKUP = JSON.parse(VERSION_1_TEXT);

function reverseKeys(key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test('reads the version 1 fixture unchanged', () => {
  expect(parseBackup(VERSION_1_TEXT)).toStrictEqual(VERSION_1_BACKUP);
});

test.each([
  ['a byte order mark', `\uFEFF${VERSION_1_TEXT}`],
  ['CRLF line endings', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(VERSION_1_BACKUP, reverseKeys, '\t')],
  [
    'extra keys in every object',
    VERSION_1_TEXT.replaceAll('{', '{"extra": [1, {"a": null}],'),
  ],
  [
    'a __proto__ key in every object',
    VERSION_1_TEXT.replaceAll('{', '{"__proto__": {"quantity": 7},'),
  ],
  [
    'lowercase HEX',
    VERSION_1_TEXT.replace(/#[0-9A-F]{6}/g, hex => hex.toLowerCase()),
  ],
  ['HEX without #', VERSION_1_TEXT.replaceAll('"#', '"')],
  [
    'whole numbers written as 2.0',
    VERSION_1_TEXT.replace('"quantity":2', '"quantity":2.0'),
  ],
  [
    'null for an empty note',
    editBackupText(file => Object.assign(file.ownedPaints[1], { note: null })),
  ],
  [
    'purchase fields',
    editBackupText(file =>
      Object.assign(file.settings, { premium: true, purchaseId: 'x' }),
    ),
  ],
])('reads a file with %s like the original', (title, text) => {
  expect(parseBackup(text)).toStrictEqual(VERSION_1_BACKUP);
});

test.each([
  '2027-01-09T21:30:00+09:00',
  '2027-01-09T21:30:00.000000+0900',
  '2027-01-09T21:30+09',
  '2027-01-09T09:00:00-03:30',
  '2027-01-09 12:30:00Z',
  '2027-01-09 21:30:00 +0900',
  '2027-01-09t12:30:00,0z',
  '20270109T123000Z',
])('converts the timestamp %s to UTC', addedAt => {
  const text = editBackupText(file =>
    Object.assign(file.ownedPaints[0], { addedAt }),
  );

  expect(parseBackup(text).ownedPaints[0].addedAt).toBe(
    '2027-01-09T12:30:00.000Z',
  );
});

test.each([
  ['2027-01-09T12:30:00.123456', new Date(2027, 0, 9, 12, 30, 0, 123)],
  ['2027-01-09', new Date(2027, 0, 9)],
])('reads the timestamp %s as local time', (exportedAt, expectedDate) => {
  const text = editBackupText(file => Object.assign(file, { exportedAt }));

  expect(parseBackup(text).exportedAt).toBe(expectedDate.toISOString());
});

test('reads null in an optional field as its default', () => {
  const text = editBackupText(file => {
    file.barcodeLinks = null;
    file.userPaints[0].maker = null;
  });

  expect(parseBackup(text)).toMatchObject({
    barcodeLinks: [],
    userPaints: [{ maker: '' }],
  });
});

test('reads a file with only the fields of the specification', () => {
  const text = editBackupText(file => {
    delete file.userPaints;
    delete file.barcodeLinks;
    delete file.customColors[0].note;
  });

  expect(parseBackup(text)).toMatchObject({
    userPaints: [],
    barcodeLinks: [],
    customColors: [{ note: '' }],
  });
});
