import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

/** `options` is `[{value, label, icon?, accessibilityLabel?}]`. `label` names the group for screen readers. */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  style,
}) {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            hitSlop={SEGMENT_INSET}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact && styles.compact,
              isSelected && [
                styles.selected,
                { backgroundColor: colors.selectedFill },
              ],
            ]}
          >
            <AppText
              variant="label"
              color={color}
              isCentered
              style={styles.label}
            >
              {option.label}
            </AppText>
            {option.icon && <Icon icon={option.icon} size={13} color={color} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments wrap onto a second line at large text sizes.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SEGMENT_INSET,
    borderRadius: RADIUS.field,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * SEGMENT_INSET,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field - SEGMENT_INSET,
  },
  // On the phone, growing segments make the track as wide as its parent.
  compact: { flexGrow: 0 },
  selected: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.16)' },
  label: { flexShrink: 1 },
});
