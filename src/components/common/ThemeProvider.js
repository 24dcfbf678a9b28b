import { useColorScheme } from 'react-native';
import { ThemeContext } from '../../hooks/useTheme';
import { THEME_COLORS } from '../../utils/theme';

const LIGHT_THEME = { colors: THEME_COLORS.light, isDark: false };
const DARK_THEME = { colors: THEME_COLORS.dark, isDark: true };

/** @param {{preference: 'system' | 'light' | 'dark'}} props */
export function ThemeProvider({ preference, children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}
