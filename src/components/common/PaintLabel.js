import { StyleSheet, View } from 'react-native';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';

/**
 * A paint's code and name above its brand and solvent. `badge` sits to the right of them, and
 * wraps below when space runs out.
 */
export function PaintLabel({ paint, subtitle, badge }) {
  const { getName, getSubtitle } = usePaintLabels();

  return (
    <View style={styles.label}>
      <View style={styles.texts}>
        <AppText numberOfLines={3}>
          {Boolean(paint?.code) && (
            <AppText variant="bodyStrong">{paint.code} </AppText>
          )}
          {getName(paint)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle ?? getSubtitle(paint)}
        </AppText>
      </View>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
