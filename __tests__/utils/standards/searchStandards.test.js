import standards from '../../../assets/standards.json';
import { searchStandards } from '../../../src/utils/standards/searchStandards';
import { getStandardId } from '../../../src/utils/standards/standardLabels';

const searchIds = query => searchStandards(standards, query).map(getStandardId);

test.each([
  ['fs36375', 'FS 36375'],
  ['FS 36375', 'FS 36375'],
  ['36375', 'FS 36375'],
  ['FS-595C 36375', 'FS 36375'],
  ['ＦＳ　３６３７５', 'FS 36375'],
  ['rlm76', 'RLM 76'],
  ['RLMー76', 'RLM 76'],
  ['rlm 2', 'RLM 02'],
  ['ral 7016', 'RAL 7016'],
  ['BS381C/637', 'BS 637'],
  ['bsc 637', 'BS 637'],
  ['ana613', 'ANA 613'],
])('%j finds %s first', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test('an empty query lists every standard', () => {
  expect(searchIds(' ')).toHaveLength(standards.length);
});

test('a system alone lists only that system', () => {
  expect(searchIds('ana')).toEqual([
    'ANA 601',
    'ANA 608',
    'ANA 611',
    'ANA 613',
  ]);
});

test('an FS number also finds the same color in another sheen', () => {
  expect(searchIds('FS 16375')).toContain('FS 36375');
});

test.each(['rlm 99', 'pantone 300', 'グレー'])('%j finds nothing', query => {
  expect(searchIds(query)).toEqual([]);
});
