import {
  DEFAULT_POOL_OPTIONS,
  selectPaintPool,
} from '../../../src/utils/search/selectPaintPool';

const PAINTS = [
  { id: 'lacquer', maker: 'GSI Creos', type: 'lacquer', mixable: true },
  { id: 'acrylic', maker: 'Tamiya', type: 'acrylic', mixable: true },
  { id: 'metallic', maker: 'Tamiya', type: 'metallic', mixable: true },
  { id: 'primer', maker: 'Tamiya', type: 'primer', mixable: true },
  { id: 'spray', maker: 'Tamiya', type: 'lacquer', mixable: false },
];

function selectIds(criteria) {
  return selectPaintPool(PAINTS, {
    ...DEFAULT_POOL_OPTIONS,
    ownedPaintIds: new Set(['acrylic']),
    ...criteria,
  }).map(paint => paint.id);
}

test('the default pool has no metallic, primer or unmixable paint', () => {
  expect(selectIds({})).toEqual(['lacquer', 'acrylic']);
});

test('omits the target paint', () => {
  expect(selectIds({ targetPaintId: 'lacquer' })).toEqual(['acrylic']);
});

test('keeps only the chosen types', () => {
  expect(selectIds({ paintTypes: ['metallic'] })).toEqual(['metallic']);
});

test('keeps only the chosen makers', () => {
  expect(selectIds({ makers: ['GSI Creos'] })).toEqual(['lacquer']);
});

test('keeps only owned paints when asked', () => {
  expect(selectIds({ isOwnedOnly: true })).toEqual(['acrylic']);
});
