import { useEffect, useMemo, useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { CurrentToastContext, ToastContext } from '../../hooks/useToast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/** Holds the latest toast requested through useToast. The focused screen's ToastOutlet shows it. */
export function ToastProvider({ children }) {
  const { haptics } = useServices();
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  const toastControl = useMemo(
    () => ({
      showToast(request) {
        if (request.tone === 'error') {
          haptics.triggerError();
        }
        setToast(request);
      },
      hideToast: () => setToast(null),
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
    const timeoutId = setTimeout(toastControl.hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, toastControl]);

  return (
    <ToastContext value={toastControl}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastContext>
  );
}
