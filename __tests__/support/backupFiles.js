import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A released format. Every later version of the app must import this file, so never edit it. */
const VERSION_1_PATH = path.join(__dirname, '../fixtures/backup-v1.json');
export const VERSION_1_TEXT = readFileSync(VERSION_1_PATH, 'utf8');

/** Returns the text of the version 1 fixture after editFile has mutated its parsed content. */
export function editBackupText(editFile) {
  const file = JSON.parse(VERSION_1_TEXT);
  editFile(file);
  return JSON.stringify(file);
}
