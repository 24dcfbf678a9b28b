import fs from 'node:fs';
import path from 'node:path';
import { buildCatalog, buildStandards } from './buildCatalog';
import { findImportErrors } from './findImportErrors';
import { readSources } from './readSources';

/** Writes a JSON array with one record per line, which keeps diffs readable. */
function writeRecords(filePath, records) {
  const lines = records.map(record => JSON.stringify(record));
  fs.writeFileSync(filePath, `[\n${lines.join(',\n')}\n]\n`);
}

/**
 * Rewrites catalog.json and standards.json in `assetsDirectory`.
 * @throws {Error} If the result fails a check. Nothing is written then.
 */
export function importCatalog({ sourceDirectory, assetsDirectory, tables }) {
  const catalogPath = path.join(assetsDirectory, 'catalog.json');
  const sourceFiles = new Set(tables.ranges.map(row => row.sourceFile));
  const sources = readSources(sourceDirectory, [...sourceFiles]);
  const paints = buildCatalog(sources, tables);
  const standards = buildStandards(sources);
  const previousPaints = JSON.parse(fs.readFileSync(catalogPath, 'utf8'));

  const errors = findImportErrors({
    paints,
    previousPaints,
    standards,
    sources,
    tables,
  });
  if (errors.length > 0) {
    throw new Error(
      `Import refused; no file was changed.\n${errors.join('\n')}`,
    );
  }
  writeRecords(catalogPath, paints);
  writeRecords(path.join(assetsDirectory, 'standards.json'), standards);
  return { paints, standards };
}
