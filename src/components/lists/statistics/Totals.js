import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';

// From four digits, three totals in the title size no longer fit on one line at 320 points.
const MAX_TITLE_SIZE_COUNT = 999;

function Total({ unit, count, variant }) {
  const { t } = useTranslation();

  return (
    <Card
      isPadded
      accessible
      aria-label={t(`statistics.total.${unit}`, { count })}
      style={styles.total}
    >
      <AppText variant={variant}>
        {t('statistics.number', { value: count })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t(`statistics.unit.${unit}`, { count })}
      </AppText>
    </Card>
  );
}

export function Totals({ paintCount, bottleCount, makerCount }) {
  const variant = bottleCount > MAX_TITLE_SIZE_COUNT ? 'subtitle' : 'title';

  return (
    <View style={styles.totals}>
      <Total unit="paints" count={paintCount} variant={variant} />
      <Total unit="bottles" count={bottleCount} variant={variant} />
      <Total unit="makers" count={makerCount} variant={variant} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // With large text, the totals wrap instead of clipping.
  total: { flexGrow: 1, minWidth: '28%', gap: 0, padding: SPACING.md },
});
