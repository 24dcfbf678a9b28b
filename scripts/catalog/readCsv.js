import fs from 'node:fs';
import Papa from 'papaparse';

/** Reads a UTF-8 CSV file with a header row as an array of objects. */
export function readCsv(filePath) {
  const { data, errors } = Papa.parse(fs.readFileSync(filePath, 'utf8'), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  if (errors.length > 0) {
    const [{ row, message }] = errors;
    throw new Error(`Invalid CSV in ${filePath}, row ${row}: ${message}`);
  }
  return data;
}
