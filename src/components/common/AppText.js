import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../utils/theme';

/** `variant` is a key of TEXT_STYLES. `color` is a theme token or a literal color. */
export function AppText({
  variant = 'body',
  color = 'text',
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Keeps Korean words whole at line ends. Other languages are unaffected.
      lineBreakStrategyIOS="hangul-word"

      style={[
        TEXT_STYLES[variant],
        { color: colors[color] ?? color },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
