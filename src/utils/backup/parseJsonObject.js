import { exceedsByteCount } from '../input/exceedsByteCount';
import { MAX_BACKUP_BYTES, MAX_NESTING_DEPTH } from './backupFormat';
import { createBackupError } from './createBackupError';

const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * Counts the brackets left open at the end of json.
 * It runs before JSON.parse, which can exhaust the stack or the heap on deep nesting.
 */
function countUnclosedBrackets(json) {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '"') {
      isInString = !isInString;
    } else if (isInString) {
      index += character === '\\' ? 1 : 0;
    } else if (character === '}' || character === ']') {
      depth--;
    } else if (character === '{' || character === '[') {
      depth++;
      if (depth > MAX_NESTING_DEPTH) {
        throw createBackupError('tooDeep');
      }
    }
  }
  return depth;
}

/** Parses text as a JSON object, or throws a backup error that names the cause. */
export function parseJsonObject(text) {
  if (exceedsByteCount(text, MAX_BACKUP_BYTES)) {
    throw createBackupError('tooLarge');
  }
  // trim also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw createBackupError('empty');
  }
  if (json.includes(REPLACEMENT_CHARACTER)) {
    throw createBackupError('notUtf8');
  }
  if (!json.startsWith('{')) {
    throw createBackupError('notBackup');
  }
  const isTruncated = countUnclosedBrackets(json) > 0;
  try {
    return JSON.parse(json);
  } catch {
    throw createBackupError(isTruncated ? 'truncated' : 'notJson');
  }
}
