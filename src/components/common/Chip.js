import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHECKABLE_ROLES = ['checkbox', 'radio'];

/** `role` is 'button' for an action, 'checkbox' for one of many choices, 'radio' for a single choice. */
export function Chip({
  label,
  isSelected = false,
  role = 'button',
  leading,
  trailingIcon,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onAccent' : 'text';
  const selectionProps = CHECKABLE_ROLES.includes(role)
    ? { 'aria-checked': isSelected }
    : { 'aria-selected': isSelected };

  return (
    <Touchable
      role={role}
      aria-label={label}
      style={styles.touchArea}
      {...selectionProps}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.accent : colors.fill },
        ]}
      >
        {leading}
        <AppText variant="label" color={foreground} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={14} color={foreground} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
