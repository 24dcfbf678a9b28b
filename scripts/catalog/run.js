import path from 'node:path';
import { importCatalog } from './importCatalog';
import { readTables } from './readTables';

function runImport([sourceDirectory]) {
  if (!sourceDirectory) {
    throw new Error('Usage: npm run import-catalog -- <source directory>');
  }
  const { paints, standards } = importCatalog({
    sourceDirectory,
    assetsDirectory: path.join(__dirname, '../../assets'),
    tables: readTables(),
  });
  const countPaints = predicate => paints.filter(predicate).length;
  console.table({
    paints: paints.length,
    core: countPaints(paint => paint.isCore),
    mixable: countPaints(paint => paint.mixable),
    'with a barcode': countPaints(paint => paint.barcodes.length > 0),
    standards: standards.length,
  });
}

try {
  runImport(process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
