import {
  describeDifference,
  gradeDeltaE,
} from '../../../src/utils/color/describeDifference';

test.each([
  [0, 'veryClose'],
  [0.9, 'veryClose'],
  [0.96, 'close'],
  [2.9, 'close'],
  [3, 'similar'],
  [5.9, 'similar'],
  [6, 'different'],
])('grades deltaE %d as %s', (deltaE, expected) => {
  expect(gradeDeltaE(deltaE)).toBe(expected);
});

test.each([
  ['#808080', '#909090', 'lighter'],
  ['#808080', '#707070', 'darker'],
  ['#808080', '#8A7C80', 'redder'],
  ['#808080', '#768380', 'greener'],
  ['#808080', '#838070', 'yellower'],
  ['#808080', '#7A8190', 'bluer'],
  ['#A05050', '#B43C46', 'moreVivid'],
  ['#B43C46', '#A05050', 'duller'],
  ['#E0C020', '#F5B520', 'redder'],
  ['#C83232', '#C63258', 'bluer'],
])('relative to %s, calls %s %s', (targetHex, hex, expected) => {
  expect(describeDifference(targetHex, hex)).toEqual([expected]);
});

test('names two differences of similar size, the stronger first', () => {
  expect(describeDifference('#808080', '#909CAC')).toEqual([
    'lighter',
    'bluer',
  ]);
});

test('calls a grey duller than a vivid target, with no hue', () => {
  expect(describeDifference('#C83232', '#6E6E6E')).toEqual(['duller']);
});

test('names no difference between very close colors', () => {
  expect(describeDifference('#808080', '#818181')).toEqual([]);
});
