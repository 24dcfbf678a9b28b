import { sortIntoSections } from '../../../src/utils/inventory/sortIntoSections';

function buildPaint(id, fields) {
  return {
    id,
    maker: 'Tamiya',
    code: id,
    hex: '#808080',
    colorFamily: 'grey',
    category: 'bottleColor',
    ...fields,
  };
}

function sortIds(paints, sortKey, ownedPaints) {
  return sortIntoSections(paints, sortKey, ownedPaints).map(section => [
    section.groupKey,
    section.paints.map(paint => paint.id),
  ]);
}

test('by maker, catalog makers precede those that the user typed', () => {
  const paints = [
    buildPaint('own', { maker: '__proto__' }),
    buildPaint('XF-1'),
    buildPaint('C1', { maker: 'GSI Creos' }),
  ];
  expect(sortIds(paints, 'maker')).toEqual([
    ['GSI Creos', ['C1']],
    ['Tamiya', ['XF-1']],
    ['__proto__', ['own']],
  ]);
});

test('by code, numbers compare numerically and paints without a code come last', () => {
  const paints = [
    buildPaint('none', { code: '' }),
    buildPaint('XF-10'),
    buildPaint('XF-2'),
    buildPaint('C33'),
  ];
  expect(sortIds(paints, 'code')).toEqual([
    [null, ['C33', 'XF-2', 'XF-10', 'none']],
  ]);
});

test('by color, families follow the hue circle and greys run from light to dark', () => {
  const paints = [
    buildPaint('darkGrey', { hex: '#404040' }),
    buildPaint('lightGrey', { hex: '#C0C0C0' }),
    buildPaint('thinner', { hex: null, colorFamily: 'clear' }),
    buildPaint('teal', { hex: '#008070', colorFamily: 'green' }),
    buildPaint('olive', { hex: '#556020', colorFamily: 'green' }),
    buildPaint('red', { hex: '#E00010', colorFamily: 'red' }),
  ];
  expect(sortIds(paints, 'colorFamily')).toEqual([
    ['red', ['red']],
    ['green', ['olive', 'teal']],
    ['grey', ['lightGrey', 'darkGrey']],
    ['clear', ['thinner']],
  ]);
});

test('by category, bottle colors come first', () => {
  const paints = [
    buildPaint('X-20A', { category: 'thinner' }),
    buildPaint('XF-1'),
  ];
  expect(sortIds(paints, 'category')).toEqual([
    ['bottleColor', ['XF-1']],
    ['thinner', ['X-20A']],
  ]);
});

test('by quantity, the largest comes first and ties keep their order', () => {
  const ownedPaints = Object.entries({
    out: 0,
    first: 2,
    ten: 10,
    second: 2,
  }).map(([catalogId, quantity]) => ({ catalogId, quantity }));
  const paints = ownedPaints.map(record => buildPaint(record.catalogId));
  expect(sortIds(paints, 'quantity', ownedPaints)).toEqual([
    [null, ['ten', 'first', 'second', 'out']],
  ]);
});
