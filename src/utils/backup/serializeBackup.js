import { COLLECTION_NAMES } from '../records/schemas';
import { BACKUP_SCHEMA_VERSION, BACKUP_SETTING_NAMES } from './backupFormat';

// Import treats a raw U+FFFD as a decoding error. Hermes leaves a lone surrogate
// unescaped in JSON, and UTF-8 encoding would turn it into U+FFFD.
const UNSAFE_CHARACTERS = /[\uD800-\uDFFF\uFFFD]/gu;

function escapeUnsafeCharacters(json) {
  return json.replace(
    UNSAFE_CHARACTERS,
    character => `\\u${character.charCodeAt(0).toString(16)}`,
  );
}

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
  return escapeUnsafeCharacters(`{\n${lines.join(',\n')}\n}\n`);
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
