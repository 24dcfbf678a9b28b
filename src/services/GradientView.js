import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

/**
 * A View with a gradient behind its children. LinearGradient is a legacy component: on iOS its
 * interop layer insets it by its padding and can crash when it unmounts children, so it gets neither.
 */
export function GradientView({
  colors,
  locations,
  start,
  end,
  children,
  ...viewProps
}) {
  return (
    <View {...viewProps}>
      <LinearGradient
        colors={colors}
        locations={locations}
        start={start}
        end={end}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
