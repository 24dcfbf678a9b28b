import paints from '../../../assets/catalog.json';
import { createCatalog } from '../../../src/utils/catalog/createCatalog';

const XF1_ID = 'tamiya/flat-black-acrylics-mini-flat';

function runQueries(catalog) {
  return [
    catalog.getPaint(XF1_ID),
    catalog.searchPaints('dark yellow'),
    catalog.findPaintByBarcode('45035487'),
    catalog.findClosestPaints('#336699', 5),
  ];
}

test.each(['4950344069507', '45035487'])(
  'finds XF-1 by barcode %s',
  barcode => {
    expect(createCatalog(paints).findPaintByBarcode(barcode).id).toBe(XF1_ID);
  },
);

test('returns undefined for an unknown id or an invalid barcode', () => {
  const catalog = createCatalog(paints);

  expect(catalog.getPaint('constructor')).toBeUndefined();
  expect(catalog.findPaintByBarcode('45035488')).toBeUndefined();
});

test('resolves the paints of a mix without building an index', () => {
  const catalog = createCatalog(paints);

  expect(catalog.getPaint(XF1_ID).code).toBe('XF-1');
  expect(Object.values(catalog.indexes).some(index => index.isBuilt())).toBe(
    false,
  );
});

test('builds the id index when many paints are resolved', () => {
  const catalog = createCatalog(paints);
  const expectedPaints = paints.slice(-100);

  expect(expectedPaints.map(({ id }) => catalog.getPaint(id))).toEqual(
    expectedPaints,
  );
  expect(catalog.indexes.id.isBuilt()).toBe(true);
});

test('answers the same at any stage of building its indexes', () => {
  const builtCatalog = createCatalog(paints);
  let sliceCount = 1;
  while (!builtCatalog.buildIndexes()) {
    sliceCount += 1;
  }
  const expected = runQueries(builtCatalog);

  [0, 0.03, 0.3, 0.8].forEach(progress => {
    const catalog = createCatalog(paints);
    for (let index = 0; index < sliceCount * progress; index += 1) {
      expect(catalog.buildIndexes()).toBe(false);
    }
    expect(runQueries(catalog)).toEqual(expected);
  });
});
