import { MAX_BACKUP_BYTES } from '../../../src/utils/backup/backupFormat';
import {
  getBackupFileName,
  serializeBackup,
} from '../../../src/utils/backup/serializeBackup';
import { MAX_STORED_VALUE_BYTES } from '../../../src/utils/records/limits';
import { mapCollections } from '../../../src/utils/records/schemas';
import { VERSION_1_TEXT } from '../../support/backupFiles';

test('writes the version 1 format', () => {
  const backup = JSON.parse(VERSION_1_TEXT);
  const records = {
    ...backup,
    settings: { ...backup.settings, hasSeenNotice: true },
  };

  expect(
    JSON.parse(serializeBackup(records, new Date(backup.exportedAt))),
  ).toStrictEqual(backup);
});

test('escapes U+FFFD and leaves other characters readable', () => {
  const records = JSON.parse(VERSION_1_TEXT.replace('Café', '𠮷\uFFFD'));

  expect(serializeBackup(records, new Date())).toContain('𠮷\\ufffd shelf');
});

test('an export of five full collections is within the file limit', () => {
  const backup = JSON.parse(VERSION_1_TEXT);
  // Escaping doubles the size of U+FFFD, so no note grows more on export.
  const note = '\uFFFD'.repeat(500);
  const collections = mapCollections(name => {
    const [sample] = backup[name];
    const record = 'note' in sample ? { ...sample, note } : sample;
    const byteCount = Buffer.byteLength(JSON.stringify(record));
    return Array(Math.ceil(MAX_STORED_VALUE_BYTES / byteCount)).fill(record);
  });

  const text = serializeBackup({ ...backup, ...collections }, new Date());

  expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTES);
});

test('names the file after the local date', () => {
  expect(getBackupFileName(new Date(2027, 0, 9, 23, 59))).toBe(
    'tintbench-backup-2027-01-09.json',
  );
});
