import { View } from 'react-native';

/** A stand-in for react-native-linear-gradient, which has no web build. */
export function CssGradientView({
  colors,
  locations,
  start,
  end,
  style,
  ...viewProps
}) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map(
    (color, index) => `${color} ${locations[index] * 100}%`,
  );
  const backgroundImage = `linear-gradient(${angle}rad, ${stops.join(', ')})`;
  return <View style={[style, { backgroundImage }]} {...viewProps} />;
}
