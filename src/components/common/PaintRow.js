import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { PaintLabel } from './PaintLabel';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';

/**
 * A paint in a list. `badge` and `value` are part of the pressable area and of its spoken
 * label. `leading` and `trailing` lie outside it, for controls of their own.
 */
export function PaintRow({
  paint,
  subtitle,
  badge,
  value,
  leading,
  trailing,
  isCompact = false,
  onPress,
  ...contentProps
}) {
  const Content = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      {leading}
      <Content
        accessible
        onPress={onPress}
        style={[styles.content, isCompact && styles.compactContent]}
        {...contentProps}
      >
        <Swatch paint={paint} size={isCompact ? 36 : 44} />
        <PaintLabel paint={paint} subtitle={subtitle} badge={!value && badge} />
        {Boolean(value) && (
          <View style={styles.value}>
            {value}
            {badge}
          </View>
        )}
      </Content>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  value: { alignItems: 'flex-end', gap: 2 },
  compactContent: { paddingVertical: 6 },
});
