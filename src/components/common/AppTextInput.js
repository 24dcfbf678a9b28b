import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FONTS, MAX_FONT_SCALE } from '../../utils/theme';

export const IsInSheetContext = createContext(false);

/** An unframed, themed TextInput. Inside a Sheet it also keeps the sheet above the keyboard. */
export function AppTextInput({ style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.regular, fontSize: 16, padding: 0, minWidth: 0 },
});
