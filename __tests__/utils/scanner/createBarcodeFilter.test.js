import {
  ABSENCE_TIMEOUT_MS,
  createBarcodeFilter,
  RESUME_TIMEOUT_MS,
} from '../../../src/utils/scanner/createBarcodeFilter';

// Published examples of the symbologies; none is a paint.
const EAN_13 = '4006381333931';
const EAN_8 = '96385074';
const UPC_A = '036000291452';

function createFilterAfterReading(barcode) {
  const filter = createBarcodeFilter();
  filter.filterNewBarcodes([barcode], 0);
  return filter;
}

test('reports a barcode once while it stays in the frame', () => {
  const filter = createBarcodeFilter();
  const timestamps = Array.from({ length: 300 }, (_, index) => index * 33);

  const barcodes = timestamps.flatMap(timestamp =>
    filter.filterNewBarcodes([EAN_13], timestamp),
  );

  expect(barcodes).toEqual([EAN_13]);
});

test('ignores a short gap in the readings', () => {
  const filter = createFilterAfterReading(EAN_13);
  filter.filterNewBarcodes([], 500);

  expect(filter.filterNewBarcodes([EAN_13], ABSENCE_TIMEOUT_MS - 1)).toEqual(
    [],
  );
});

test('reports a barcode again after it has left the frame', () => {
  const filter = createFilterAfterReading(EAN_13);

  expect(filter.filterNewBarcodes([EAN_13], ABSENCE_TIMEOUT_MS)).toEqual([
    EAN_13,
  ]);
});

test('reports a different barcode at once', () => {
  const filter = createFilterAfterReading(EAN_13);

  expect(filter.filterNewBarcodes([EAN_13, EAN_8], 33)).toEqual([EAN_8]);
});

test('treats UPC-A and its EAN-13 form as one barcode', () => {
  expect(
    createBarcodeFilter().filterNewBarcodes([UPC_A, `0${UPC_A}`], 0),
  ).toEqual([`0${UPC_A}`]);
});

test('ignores a wrong check digit', () => {
  expect(createBarcodeFilter().filterNewBarcodes(['4006381333932'], 0)).toEqual(
    [],
  );
});

test('ignores readings while paused', () => {
  const filter = createBarcodeFilter();
  filter.pauseFilter();

  expect(filter.filterNewBarcodes([EAN_13], 0)).toEqual([]);
});

test.each([
  [RESUME_TIMEOUT_MS - 1, []],
  [RESUME_TIMEOUT_MS, [EAN_13]],
])(
  '%i ms after a long pause, the last barcode yields %j',
  (delayMs, expectedBarcodes) => {
    const filter = createFilterAfterReading(EAN_13);
    filter.pauseFilter();
    filter.resumeFilter(60_000);

    expect(filter.filterNewBarcodes([EAN_13], 60_000 + delayMs)).toEqual(
      expectedBarcodes,
    );
  },
);
