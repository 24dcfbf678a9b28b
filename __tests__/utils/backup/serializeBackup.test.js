import {
  getBackupFileName,
  serializeBackup,
} from '../../../src/utils/backup/serializeBackup';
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

test('names the file after the local date', () => {
  expect(getBackupFileName(new Date(2027, 0, 9, 23, 59))).toBe(
    'tintbench-backup-2027-01-09.json',
  );
});
