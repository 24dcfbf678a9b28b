import fs from 'node:fs';
import path from 'node:path';
import { buildCatalog } from './buildCatalog';
import { readSources } from './readSources';
import { readTables } from './readTables';

function writeRecords(name, records) {
  const lines = records.map(record => JSON.stringify(record));
  fs.writeFileSync(
    path.join(__dirname, '../../assets', name),
    `[\n${lines.join(',\n')}\n]\n`,
  );
}

const tables = readTables();
const sources = readSources(process.argv[2], [
  ...new Set(tables.ranges.map(row => row.sourceFile)),
]);
writeRecords('catalog.json', buildCatalog(sources, tables));
writeRecords(
  'standards.json',
  sources.standards.map(({ standard, number, hex }) => ({
    system: standard,
    number,
    hex,
  })),
);
