import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Draws a decorative Lucide icon. `color` is a theme token or a literal color. */
export function Icon({
  icon: LucideIcon,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      aria-hidden
      size={size}
      color={colors[color] ?? color}
      strokeWidth={strokeWidth}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
