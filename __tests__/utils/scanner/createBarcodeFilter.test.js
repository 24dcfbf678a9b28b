import {
  ABSENCE_TIMEOUT_MS,
  createBarcodeFilter,
} from '../../../src/utils/scanner/createBarcodeFilter';

// Common examples of each symbology; none is a paint.
const EAN_13 = '4006381333931';
const EAN_8 = '96385074';
const UPC_A = '036000291452';

/** Feeds ten seconds of identical frames to a new filter and returns what it reports. */
function readSteadyFrames(values) {
  const filter = createBarcodeFilter();
  return Array.from({ length: 300 }, (_, index) =>
    filter.findNewBarcode(values, index * 33),
  ).filter(Boolean);
}

function createFilterAfterReading(barcode) {
  const filter = createBarcodeFilter();
  filter.findNewBarcode([barcode], 0);
  return filter;
}

test('reports a barcode once while it stays in the frame', () => {
  expect(readSteadyFrames([EAN_13])).toEqual([EAN_13]);
});

test('reports each of two barcodes in the frame once', () => {
  expect(readSteadyFrames([EAN_13, EAN_8])).toEqual([EAN_13, EAN_8]);
});

test('treats UPC-A and its EAN-13 form as one barcode', () => {
  expect(readSteadyFrames([UPC_A, `0${UPC_A}`])).toEqual([`0${UPC_A}`]);
});

test('ignores a wrong check digit', () => {
  expect(readSteadyFrames(['4006381333932'])).toEqual([]);
});

test('ignores a short gap in the readings', () => {
  const filter = createFilterAfterReading(EAN_13);
  filter.findNewBarcode([], 500);

  expect(
    filter.findNewBarcode([EAN_13], ABSENCE_TIMEOUT_MS - 1),
  ).toBeUndefined();
});

test('reports a barcode again after it has left the frame', () => {
  const filter = createFilterAfterReading(EAN_13);

  expect(filter.findNewBarcode([EAN_13], ABSENCE_TIMEOUT_MS)).toBe(EAN_13);
});

test.each([
  [59_999, undefined],
  [60_000, EAN_13],
])(
  'at %i ms, a barcode retained until 60,000 ms yields %s',
  (timestamp, expectedBarcode) => {
    const filter = createFilterAfterReading(EAN_13);
    filter.retainBarcodes(60_000);

    expect(filter.findNewBarcode([EAN_13], timestamp)).toBe(expectedBarcode);
  },
);
