import fs from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

function flattenStrings(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

/** Returns a language's strings as a Map from dotted key to text. */
export function readStrings(language) {
  return new Map(
    flattenStrings(require(`../../assets/locales/${language}.json`)),
  );
}

export function removePluralSuffix(key) {
  return key.replace(/_(one|other)$/, '');
}

/** Returns the sorted placeholders of text, each with its format: "count, number". */
export function listPlaceholders(text) {
  return Array.from(text.matchAll(/\{\{(.+?)\}\}/g), match => match[1]).sort();
}

/** Returns the concatenated contents of every file in src/. */
export function readSourceText() {
  const sourceDirectory = path.join(PROJECT_DIRECTORY, 'src');
  return fs
    .readdirSync(sourceDirectory, { recursive: true })
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName =>
      fs.readFileSync(path.join(sourceDirectory, fileName), 'utf8'),
    )
    .join('\n');
}
