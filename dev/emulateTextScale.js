import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleStyle(
  { style, allowFontScaling = true, maxFontSizeMultiplier = Infinity },
  textScale,
) {
  const scale = allowFontScaling
    ? Math.min(textScale, maxFontSizeMultiplier)
    : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
}

/** Imitates the phone's text size setting, which react-native-web does not have. */
export function emulateTextScale(textScale) {
  for (const Component of [Text, TextInput]) {
    const renderComponent = Component.render;
    Component.render = (props, ref) =>
      renderComponent({ ...props, style: scaleStyle(props, textScale) }, ref);
  }

  const applyFontScale = () => {
    Dimensions.get('window').fontScale = textScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
