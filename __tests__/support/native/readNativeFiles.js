import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, jsonPath, isLeaf, isAttribute) => !isAttribute,
});

export function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Returns the root element. Attributes are strings, and child elements are arrays by tag name. */
export function readXml(filePath) {
  return Object.values(xmlParser.parse(readText(filePath))).at(-1)[0];
}

export function findFiles(directory, pattern) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(relativePath => pattern.test(relativePath))
    .map(relativePath => path.join(directory, relativePath));
}

/** Reads the IHDR chunk. Color types 4 and 6 have an alpha channel. */
export function readPngHeader(filePath) {
  const bytes = fs.readFileSync(filePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes[25] >= 4,
  };
}
