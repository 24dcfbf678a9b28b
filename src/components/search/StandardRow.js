import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getStandardId } from '../../utils/standards/standardLabels';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Swatch } from '../common/Swatch';
import { Touchable } from '../common/Touchable';
import { WrappingRow } from '../common/WrappingRow';

export function StandardRow({ standard, onPress }) {
  const { t } = useTranslation();
  const standardId = getStandardId(standard);

  return (
    <Touchable aria-label={standardId} onPress={onPress} style={styles.row}>
      <Swatch hex={standard.hex} />
      <WrappingRow
        minWidth={120}
        style={styles.labels}
        trailing={
          <AppText variant="label" color="textSecondary" isTabular>
            {standard.hex}
          </AppText>
        }
      >
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{standardId}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`standards.system.${standard.system}`)}
          </AppText>
        </View>
      </WrappingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  labels: { flex: 1 },
});
