// Writes assets/libraries.json, the license notices of the app's direct dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;

/** Joins hard-wrapped lines, which would wrap a second time on a phone. */
function unwrapParagraphs(text) {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function describeLibrary(name) {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
  const readText = fileName =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { license } = JSON.parse(readText('package.json'));
  const licenseFileName = readdirSync(directory).find(fileName =>
    LICENSE_FILE_PATTERN.test(fileName),
  );
  return {
    name,
    url: `https://www.npmjs.com/package/${name}`,
    license,
    notice: licenseFileName
      ? unwrapParagraphs(readText(licenseFileName))
      : license,
  };
}

const libraries = Object.keys(dependencies).map(describeLibrary);
writeFileSync(
  path.join(PROJECT_DIRECTORY, 'assets/libraries.json'),
  `${JSON.stringify(libraries, null, 2)}\n`,
);
