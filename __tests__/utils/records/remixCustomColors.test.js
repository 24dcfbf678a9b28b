import { createCatalog } from '../../../src/utils/catalog/createCatalog';
import { remixCustomColors } from '../../../src/utils/records/remixCustomColors';
import { buildCustomColor } from '../../support/buildRecords';

const catalog = createCatalog([{ id: 'paint-1', hex: '#336699' }]);
const EDITED_PAINT = { id: 'paint-0', hex: '#336699' };

test('recomputes hex and deltaE', () => {
  const color = buildCustomColor('color', { targetHex: '#336699', deltaE: 20 });

  expect(remixCustomColors([color], EDITED_PAINT, catalog)).toEqual([
    { id: 'color', hex: '#336699', deltaE: 0 },
  ]);
});

test.each([
  ['does not use the paint', {}, { id: 'other', hex: '#000000' }, catalog],
  ['keeps its hex', { hex: '#336699' }, EDITED_PAINT, catalog],
  ['has an unknown paint', {}, EDITED_PAINT, createCatalog([])],
])('omits a color that %s', (_, fields, editedPaint, testCatalog) => {
  const color = buildCustomColor('color', fields);

  expect(remixCustomColors([color], editedPaint, testCatalog)).toEqual([]);
});
