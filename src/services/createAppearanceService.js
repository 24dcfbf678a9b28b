import { Appearance } from 'react-native';

export function createAppearanceService() {
  return {
    /** Applies 'system', 'light' or 'dark' to what the system draws, such as the share sheet. */
    setTheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
