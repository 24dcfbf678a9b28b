// GS1 reserves EAN-13 prefixes 20 to 29 for shops' own labels, so such a code
// can also mean an unrelated product.
const RESTRICTED_CIRCULATION_BARCODE = /^2\d{12}$/;

/** Indexes rows by each id in `paint_ids`. An earlier row wins. */
function indexByPaintId(rows) {
  return new Map(
    rows
      .toReversed()
      .flatMap(row => row.paint_ids.split(';').map(id => [id, row])),
  );
}

function indexBarcodes(barcodeRows) {
  const barcodesById = new Map();
  for (const { id, barcode, evidence } of barcodeRows) {
    if (
      evidence === 'stated' &&
      !RESTRICTED_CIRCULATION_BARCODE.test(barcode)
    ) {
      barcodesById.set(id, [...(barcodesById.get(id) ?? []), barcode]);
    }
  }
  return barcodesById;
}

/** Indexes the secondary source tables by source product id. */
export function indexSources(sources) {
  return {
    barcodesById: indexBarcodes(sources.barcodes),
    colorackRowsById: indexByPaintId(sources.colorackProducts),
    japaneseRowsById: indexByPaintId([
      ...sources.gaianotesNames,
      ...sources.colorackProducts,
    ]),
    chineseRowsById: indexByPaintId(sources.chineseNames),
  };
}
