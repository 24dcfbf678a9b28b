import { COLLECTION_NAMES } from '../records/schemas';
import { BACKUP_SCHEMA_VERSION, BACKUP_SETTING_NAMES } from './backupFormat';

function serializeList(records) {
  const lines = records.map(record => `\n    ${JSON.stringify(record)}`);
  return lines.length === 0 ? '[]' : `[${lines.join(',')}\n  ]`;
}

/** Writes JSON with one record a line: readable in an editor, and barely larger than the stored data. */
export function serializeBackup(records, exportDate) {
  const members = [
    ['schemaVersion', BACKUP_SCHEMA_VERSION],
    ['exportedAt', JSON.stringify(exportDate.toISOString())],
    ['settings', JSON.stringify(records.settings, BACKUP_SETTING_NAMES)],
    ...COLLECTION_NAMES.map(name => [name, serializeList(records[name])]),
  ];
  const lines = members.map(([name, json]) => `  "${name}": ${json}`);
  // Import treats an unescaped U+FFFD as a decoding error.
  return `{\n${lines.join(',\n')}\n}\n`.replace(/\uFFFD/g, '\\ufffd');
}

/** Names the file after the local calendar date of exportDate. */
export function getBackupFileName(exportDate) {
  const date = [
    exportDate.getFullYear(),
    exportDate.getMonth() + 1,
    exportDate.getDate(),
  ]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  return `tintbench-backup-${date}.json`;
}
