import { normalizeBarcode } from '../../../src/utils/catalog/barcode';

test.each([
  ['EAN-13', '4950344069507', '4950344069507'],
  ['EAN-8', '45035487', '45035487'],
  ['UPC-A', '036000291452', '0036000291452'],
  ['spaced digits', ' 4 950344 069507 ', '4950344069507'],
  ['full-width digits', '４５０３ー５４８７', '45035487'],
])('normalizes %s', (_, text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

test.each([
  ['a wrong check digit', '4950344069508'],
  ['a wrong length', '0045035487'],
  ['letters', '4503548A'],
  ['empty text', ''],
])('rejects %s', (_, text) => {
  expect(normalizeBarcode(text)).toBeNull();
});
