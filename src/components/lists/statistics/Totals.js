import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';

function Total({ unit, count }) {
  const { t } = useTranslation();

  return (
    <Card
      isPadded
      accessible
      aria-label={t(`statistics.total.${unit}`, { count })}
      style={styles.total}
    >
      <AppText variant="title">
        {t('statistics.number', { value: count })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t(`statistics.unit.${unit}`, { count })}
      </AppText>
    </Card>
  );
}

export function Totals({ paintCount, bottleCount, makerCount }) {
  return (
    <View style={styles.totals}>
      <Total unit="paints" count={paintCount} />
      <Total unit="bottles" count={bottleCount} />
      <Total unit="makers" count={makerCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Equal widths, until a long number or large text needs more.
  total: { flexGrow: 1, minWidth: '22%', gap: 0, padding: SPACING.md },
});
