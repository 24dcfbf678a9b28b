import { differenceCiede2000 } from 'culori';
import { calculateMeanComponentDeltaE } from '../../../src/utils/color/meanComponentDeltaE';

test('weights the deltaE between each paint and the mix by its percent', () => {
  const calculateDeltaE = differenceCiede2000();
  const components = [
    { hex: '#FFFFFF', percent: 90 },
    { hex: '#C81E1E', percent: 10 },
  ];

  expect(calculateMeanComponentDeltaE(components, '#F9D2D2')).toBeCloseTo(
    0.9 * calculateDeltaE('#FFFFFF', '#F9D2D2') +
      0.1 * calculateDeltaE('#C81E1E', '#F9D2D2'),
    6,
  );
});
