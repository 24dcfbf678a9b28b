import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { PaintLabel } from './PaintLabel';
import { Swatch } from './Swatch';
import { Touchable } from './Touchable';
import { WrappingRow } from './WrappingRow';

/**
 * A paint in a list. `value` and `swatchBadge` are part of the pressable area and of its spoken
 * label. `leading` and `trailing` lie outside it, for controls of their own.
 */
export function PaintRow({
  paint,
  subtitle,
  isOwned,
  status,
  value,
  swatchBadge,
  leading,
  trailing,
  isCompact = false,
  onPress,
  ...contentProps
}) {
  const Content = onPress ? Touchable : View;
  const swatchSize = isCompact ? 36 : 44;

  return (
    <View style={styles.row}>
      {leading}
      <Content
        accessible
        onPress={onPress}
        style={[styles.content, isCompact && styles.compactContent]}
        {...contentProps}
      >
        <Swatch paint={paint} size={swatchSize} />
        <WrappingRow
          minWidth={72}
          trailing={Boolean(value) && <View style={styles.value}>{value}</View>}
          style={styles.texts}
        >
          <PaintLabel
            paint={paint}
            subtitle={subtitle}
            isOwned={isOwned}
            status={status}
          />
        </WrappingRow>
        {Boolean(swatchBadge) && (
          <View
            style={[styles.swatchBadge, { width: swatchSize + 2 * SPACING.md }]}
          >
            {swatchBadge}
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
  compactContent: { paddingVertical: 6 },
  texts: { flex: 1 },
  value: { alignItems: 'flex-end', gap: 2 },
  swatchBadge: {
    position: 'absolute',
    top: SPACING.xxl,
    bottom: 0,
    left: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
