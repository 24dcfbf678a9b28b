import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { Checkerboard } from './Checkerboard';

const SHEEN = {
  colors: [
    'rgba(0, 0, 0, 0.14)',
    'rgba(255, 255, 255, 0)',
    'rgba(255, 255, 255, 0.55)',
    'rgba(255, 255, 255, 0)',
    'rgba(0, 0, 0, 0.1)',
  ],
  locations: [0, 0.24, 0.42, 0.6, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
};
const SHEEN_FINISHES = ['metallic', 'pearl'];
const CLEAR_ALPHA_SUFFIX = 'CC';

/**
 * An area of color with a hairline border. Pass `hex` for a plain color, or `paint` to add a
 * sheen on metallics and a checkerboard under clears. Without a color it is neutral.
 */
export function ColorSurface({
  paint,
  hex = paint?.hex,
  radius,
  checkerCellCount = 4,
  style,
  children,
  ...viewProps
}) {
  const { GradientView } = useServices();
  const { colors } = useTheme();
  const isClear = Boolean(hex) && paint?.type === 'clear';
  const hasSheen =
    Boolean(hex) &&
    (paint?.type === 'metallic' || SHEEN_FINISHES.includes(paint?.finish));

  return (
    <View
      style={[
        styles.surface,
        { backgroundColor: hex ?? colors.fill, borderRadius: radius },
        style,
      ]}
      {...viewProps}
    >
      {isClear && (
        <View style={StyleSheet.absoluteFill}>
          <Checkerboard cellCount={checkerCellCount} />
          <View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: hex + CLEAR_ALPHA_SUFFIX },
            ]}
          />
        </View>
      )}
      {hasSheen && <GradientView {...SHEEN} style={StyleSheet.absoluteFill} />}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          { borderColor: colors.border, borderRadius: radius },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  border: { borderWidth: 1 },
});
