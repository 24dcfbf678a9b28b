import { useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../hooks/useServices';
import { ToastContext } from '../../hooks/useToast';
import { SCREEN_MARGIN } from '../../utils/theme';
import { Toast } from './Toast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
// Clears both the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 80;

/** Shows the latest toast requested through useToast. */
export function ToastProvider({ children }) {
  const { haptics } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  const toastControl = useMemo(
    () => ({
      showToast(request) {
        if (request.tone === 'error') {
          haptics.triggerError();
        }
        setToast(request);
      },
    }),
    [haptics],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs =
      toast.action || toast.tone === 'error'
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={toastControl}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        {toast && (
          <View
            style={[styles.position, { marginBottom: bottom + BOTTOM_OFFSET }]}
          >
            <Toast
              key={toast.message}
              {...toast}
              onDismiss={() => setToast(null)}
            />
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  position: { marginHorizontal: SCREEN_MARGIN },
});
