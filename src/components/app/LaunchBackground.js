import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Continues the native launch screen's background while the stored state is read. */
export function LaunchBackground() {
  const { colors } = useTheme();
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    />
  );
}
