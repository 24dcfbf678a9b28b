import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** @returns {{colors: object, isDark: boolean}} */
export function useTheme() {
  return useContext(ThemeContext);
}
