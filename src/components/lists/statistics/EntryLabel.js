import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme';
import { AppText } from '../../common/AppText';

/** The text equivalent of one bar or slice. `marker` precedes the label. */
export function EntryLabel({ entry: { label, count }, marker }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-label={`${label}: ${t('statistics.total.paints', { count })}`}
      style={styles.row}
    >
      {marker}
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="bodyStrong" isTabular>
        {t('statistics.number', { value: count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
