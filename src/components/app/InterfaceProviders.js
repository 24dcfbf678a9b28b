import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { createI18n } from '../../utils/i18n/createI18n';
import { resolveLanguage } from '../../utils/i18n/languages';
import { DialogProvider } from '../common/DialogProvider';
import { ThemedStatusBar } from '../common/ThemedStatusBar';
import { ThemeProvider } from '../common/ThemeProvider';
import { ToastProvider } from '../common/ToastProvider';

/** Supplies language, theme, dialogs and toasts. Without settings it follows the device. */
export function InterfaceProviders({ language, theme = 'system', children }) {
  const { appearance, locale } = useServices();
  const i18n = useMemo(
    () => createI18n(language ?? resolveLanguage(locale.getLanguageTags())),
    [language, locale],
  );

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>
        <ThemedStatusBar />
        <ToastProvider>
          <DialogProvider>{children}</DialogProvider>
        </ToastProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
