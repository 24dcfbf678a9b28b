import { parseParts } from '../../../src/utils/ratios/parts';

test.each([
  '7:2:1',
  ' 7 : 2 : 1 ',
  '７：２：１',
  '7/2/1',
  '7 2 1',
  '7対2対1',
  '7對2對1',
  '7,2,1',
  '7, 2, 1',
  '７、２、１',
  '7;2;1',
  '7-2-1',
  '7 to 2 to 1',
  '7%:2%:1%',
])('parses %j as 7, 2 and 1', text => {
  expect(parseParts(text, 3)).toEqual({ parts: [7, 2, 1], error: null });
});

test('accepts a decimal comma', () => {
  expect(parseParts('1,5:1', 2).parts).toEqual([1.5, 1]);
});

test.each([
  ['', null],
  ['7:2', 'wrongCount'],
  ['7:0:1', 'invalidPart'],
  ['7:a:1', 'invalidPart'],
  ['7:-2:1', 'invalidPart'],
])('returns no parts for %j, with error %s', (text, error) => {
  expect(parseParts(text, 3)).toEqual({ parts: null, error });
});
