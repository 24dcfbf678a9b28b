import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

// Three columns share a 320 pt screen. Beyond this scale, words would break across lines.
const MAX_TABLE_FONT_SCALE = 1.3;

function Cell(textProps) {
  return (
    <AppText
      isTabular
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      {...textProps}
    />
  );
}

/** Two value columns, the second emphasized. `rows` is `[{label, values: [first, second], isHighlighted?}]`. */
export function ComparisonTable({
  columnLabels: [firstLabel, secondLabel],
  rows,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <Cell variant="caption" color="textSecondary" style={styles.firstValue}>
          {firstLabel}
        </Cell>
        <Cell
          variant="caption"
          color="textSecondary"
          style={styles.secondValue}
        >
          {secondLabel}
        </Cell>
      </View>
      {rows.map(({ label, values: [first, second], isHighlighted }) => (
        <View
          key={label}
          accessible
          aria-label={t('settings.tableRow', {
            label,
            firstLabel,
            first,
            secondLabel,
            second,
          })}
          style={[
            styles.row,
            styles.bodyRow,
            isHighlighted && { backgroundColor: colors.fill },
          ]}
        >
          <Cell
            variant={isHighlighted ? 'bodyStrong' : 'body'}
            style={styles.label}
          >
            {label}
          </Cell>
          <Cell color="textSecondary" style={styles.firstValue}>
            {first}
          </Cell>
          <Cell variant="bodyStrong" style={styles.secondValue}>
            {second}
          </Cell>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  bodyRow: { minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
  firstValue: { width: '22%', textAlign: 'right' },
  secondValue: { width: '31%', textAlign: 'right' },
});
