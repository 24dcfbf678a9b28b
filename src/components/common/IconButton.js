import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS } from '../../utils/theme';
import { BUTTON_TOKENS } from './colorTokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_TOKENS = {
  ...BUTTON_TOKENS,
  plain: { foreground: 'textSecondary' },
};

/** `label` is the accessibility label. `color` overrides the variant's icon color. */
export function IconButton({
  icon,
  label,
  variant = 'secondary',
  color,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_TOKENS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
