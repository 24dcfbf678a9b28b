import paints from '../../../assets/catalog.json';
import { createCatalog } from '../../../src/utils/catalog/createCatalog';
import { extendCatalog } from '../../../src/utils/catalog/extendCatalog';

const baseCatalog = createCatalog(paints);
const UNLISTED_BARCODE = '4006381333931';
const userPaint = {
  id: 'user/1',
  maker: 'Workbench',
  code: 'W-7',
  name: 'Hangar Floor',
  hex: '#5A6B3D',
  solvent: 'lacquer',
  finish: 'flat',
  isDeleted: false,
};

function extendWith(changes) {
  return extendCatalog(baseCatalog, {
    userPaints: [{ ...userPaint, ...changes }],
    barcodeLinks: [{ barcode: UNLISTED_BARCODE, catalogId: userPaint.id }],
  });
}

test('gives a user paint the shape of a catalog paint', () => {
  expect(extendWith().getPaint('user/1')).toMatchObject({
    names: { en: 'Hangar Floor' },
    range: '',
    type: 'lacquer',
    colorFamily: 'green',
    mixable: true,
    isUserPaint: true,
  });
});

test.each([{ solvent: null }, { finish: 'clear' }])(
  'a user paint with %j is not mixable',
  changes => {
    expect(extendWith(changes).getPaint('user/1').mixable).toBe(false);
  },
);

test.each(['w7', 'hangar floor', 'workbench'])(
  'lookup finds a user paint by %s',
  query => {
    expect(extendWith().searchPaints(query)[0].id).toBe('user/1');
  },
);

test('ranks user paints and catalog paints together', () => {
  const codes = extendWith({ code: 'XF-100' })
    .searchPaints('xf1')
    .map(({ code }) => code);

  expect(codes[0]).toBe('XF-1');
  expect(codes).toContain('XF-100');
});

test('closest paints include user paints', () => {
  const matches = extendWith().findClosestPaints(userPaint.hex, 3);

  expect(matches.map(({ paint }) => Boolean(paint.isUserPaint))).toEqual([
    true,
    false,
    false,
  ]);
});

test('finds a paint by a remembered barcode', () => {
  expect(extendWith().findPaintByBarcode(UNLISTED_BARCODE).id).toBe('user/1');
});

test('only getPaint returns a deleted user paint', () => {
  const catalog = extendWith({ isDeleted: true });

  expect(catalog.getPaint('user/1').isDeleted).toBe(true);
  expect(catalog.paints).toHaveLength(paints.length);
  expect(catalog.searchPaints('workbench')).toEqual([]);
  expect(catalog.findClosestPaints(userPaint.hex, 1)[0].paint.id).not.toBe(
    'user/1',
  );
  expect(catalog.findPaintByBarcode(UNLISTED_BARCODE)).toBeUndefined();
});
