import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';
import { importCatalog } from '../../../scripts/catalog/importCatalog';
import { readTables } from '../../../scripts/catalog/readTables';

const BLACK = {
  id: 'tamiya/black-mini',
  range: 'Acrylics Mini Flat',
  code: 'XF-1',
  name_en: 'Flat black',
  hex: '#323232',
  hex_basis: 'chart',
  role: 'colour',
  finish: 'Matte',
  effects: '',
  volume_ml: '10',
  status: 'current',
};
const LARGE_BLACK = {
  ...BLACK,
  id: 'tamiya/black-large',
  range: 'Acrylics Flat',
  volume_ml: '23',
};
const GREEN_BLACK = { ...BLACK, hex: '#00A33B' };
const CORRECTION = {
  id: BLACK.id,
  sourceHex: GREEN_BLACK.hex,
  hex: '#323232',
  basis: 'colorack',
};

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'catalog-'));
  fs.writeFileSync(path.join(directory, 'catalog.json'), '[]');
});

afterEach(() => {
  fs.rmSync(directory, { recursive: true });
});

function createBarcodeRow({ id }, barcode, evidence = 'stated') {
  return { id, barcode, evidence };
}

function readCatalog() {
  return JSON.parse(
    fs.readFileSync(path.join(directory, 'catalog.json'), 'utf8'),
  );
}

/** Writes the source files, imports them and returns the written catalog. */
function runImport({ products, barcodes = [], colorCorrections = [] }) {
  const rowsByFileName = {
    'warhub-catalog/paints/tamiya.csv': products,
    'warhub-catalog/barcodes.csv': barcodes,
    'warhub-catalog/standards.csv': [],
    'warhub-catalog/gaianotes-names-ja.csv': [],
    'colorack/products.csv': [
      {
        paint_ids: BLACK.id,
        name_ja: 'フラットブラック （黒）',
        hex: '#323232',
      },
    ],
    'paintlab/names-zh-hans.csv': [],
    'modelpaintpal/names-zh-hans.csv': [
      { paint_ids: BLACK.id, name_zh_hans: '哑光黑' },
    ],
  };
  for (const [fileName, rows] of Object.entries(rowsByFileName)) {
    const filePath = path.join(directory, fileName);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, Papa.unparse(rows));
  }
  const ranges = readTables().ranges.filter(row => row.sourceFile === 'tamiya');
  importCatalog({
    sourceDirectory: directory,
    assetsDirectory: directory,
    tables: {
      ranges,
      colorCorrections,
      attributeCorrections: [],
      nameCorrections: [],
    },
  });
  return readCatalog();
}

test('joins the names of all sources and converts Traditional Chinese', () => {
  expect(runImport({ products: [BLACK] })[0].names).toEqual({
    en: 'Flat Black',
    ja: 'フラットブラック(黒)',
    'zh-Hans': '哑光黑',
    'zh-Hant': '啞光黑',
  });
});

test('merges bottle sizes under the core id, with all their barcodes', () => {
  const paints = runImport({
    products: [LARGE_BLACK, BLACK],
    barcodes: [
      createBarcodeRow(BLACK, '45035487'),
      createBarcodeRow(LARGE_BLACK, '4950344069507'),
    ],
  });
  expect(paints).toMatchObject([
    { id: BLACK.id, barcodes: ['45035487', '4950344069507'] },
  ]);
});

test.each([
  ['calculated', createBarcodeRow(BLACK, '45035487', 'calculated')],
  ['restricted-circulation', createBarcodeRow(BLACK, '2530271111115')],
])('omits a %s barcode', (_, barcodeRow) => {
  expect(
    runImport({ products: [BLACK], barcodes: [barcodeRow] })[0].barcodes,
  ).toEqual([]);
});

test.each([
  ['is discontinued', { status: 'discontinued' }],
  ['is in an unlisted range', { range: 'Diorama Texture Paint' }],
  ['has neither a color nor a barcode', { hex: '' }],
])('omits a product that %s', (_, fields) => {
  expect(runImport({ products: [{ ...BLACK, ...fields }] })).toEqual([]);
});

test('lists a product with a barcode without its estimated HEX', () => {
  const paints = runImport({
    products: [{ ...BLACK, hex_basis: 'estimate' }],
    barcodes: [createBarcodeRow(BLACK, '45035487')],
  });
  expect(paints).toMatchObject([
    { hex: null, colorFamily: 'black', mixable: false, isCore: false },
  ]);
});

test('applies a correction that its basis supplies', () => {
  const paints = runImport({
    products: [GREEN_BLACK],
    colorCorrections: [CORRECTION],
  });
  expect(paints[0].hex).toBe('#323232');
});

test('refuses a correction that its basis does not supply', () => {
  const colorCorrections = [{ ...CORRECTION, hex: '#111111' }];
  expect(() =>
    runImport({ products: [GREEN_BLACK], colorCorrections }),
  ).toThrow('basis "colorack" does not supply hex #111111');
});

test('refuses a correction whose source value has changed', () => {
  expect(() =>
    runImport({ products: [BLACK], colorCorrections: [CORRECTION] }),
  ).toThrow("the source's hex is no longer #00A33B");
});

test('refuses an uncorrected color that contradicts its name', () => {
  expect(() => runImport({ products: [GREEN_BLACK] })).toThrow(
    'contradicts the name "Flat Black"',
  );
});

test('refuses a barcode that is on two products', () => {
  const products = [BLACK, { ...BLACK, id: 'tamiya/other', code: 'XF-69' }];
  const barcodes = products.map(product =>
    createBarcodeRow(product, '45035487'),
  );
  expect(() => runImport({ products, barcodes })).toThrow(
    'barcode 45035487 is also on',
  );
});

test('refuses to remove an id, and leaves the catalog unchanged', () => {
  const previousPaints = runImport({ products: [BLACK] });
  expect(() => runImport({ products: [LARGE_BLACK] })).toThrow(
    `${BLACK.id}: would be removed`,
  );
  expect(readCatalog()).toEqual(previousPaints);
});
