import standards from '../../../assets/standards.json';
import { findColorConflict } from '../../../scripts/catalog/auditColor';

function createPaint(name, hex, type = 'lacquer') {
  return { names: { en: name }, hex, type, category: 'bottleColor' };
}

test.each([
  ['Light Brown', '#6F8251', 'colorWord'],
  ['German Gray', '#113C41', 'colorWord'],
  ['Gray FS 36375', '#46A0A9', 'standard'],
  ['Light Aircraft Gray BS 381C 627', '#5B918B', 'standard'],
  ['Light Brown', '#B4926A', null],
  ['Field Grey', '#67856B', null],
  ['Blue Gray', '#326A8B', null],
  ['Medium Gray FS 36251', '#8B8E94', null],
  ['Radome', '#FCD68C', null],
])('"%s" with %s has the conflict %s', (name, hex, expected) => {
  expect(findColorConflict(createPaint(name, hex), standards)).toBe(expected);
});

test('does not judge a clear paint by its swatch', () => {
  const paint = createPaint('Clear Black', '#758399', 'clear');
  expect(findColorConflict(paint, standards)).toBeNull();
});
