import path from 'node:path';
import { readCsv } from './readCsv';

/** Reads the project's own tables, which docs/catalog.md describes. */
export function readTables() {
  const readTable = name => readCsv(path.join(__dirname, 'tables', name));
  return {
    ranges: readTable('ranges.csv'),
    colorCorrections: readTable('colorCorrections.csv'),
    nameCorrections: readTable('nameCorrections.csv'),
    attributeCorrections: readTable('attributeCorrections.csv'),
  };
}
