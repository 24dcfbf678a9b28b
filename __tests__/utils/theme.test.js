import { wcagContrast } from 'culori';
import { THEME_COLORS } from '../../src/utils/theme';

const TEXT_PAIRS = [
  ...['background', 'surface', 'fill'].flatMap(background =>
    ['text', 'textSecondary', 'success', 'warning', 'danger'].map(
      foreground => [foreground, background],
    ),
  ),
  ['text', 'selectedFill'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['success', 'successFill'],
  ['warning', 'warningFill'],
  ['danger', 'dangerFill'],
];

describe.each(Object.entries(THEME_COLORS))('the %s theme', (name, colors) => {
  test.each(TEXT_PAIRS)(
    '%s on %s meets WCAG AA for text',
    (foreground, background) => {
      expect(
        wcagContrast(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('the outline of a control meets WCAG AA on a card', () => {
    expect(wcagContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      3,
    );
  });
});
