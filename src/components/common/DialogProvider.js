import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogContext } from '../../hooks/useDialog';
import { Dialog } from './Dialog';

/** Shows the requests made through useDialog, one at a time. */
export function DialogProvider({ children }) {
  const { t } = useTranslation();
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const dialog = useMemo(
    () => ({
      confirm: options =>
        new Promise(resolve =>
          setRequests(current => [...current, { ...options, resolve }]),
        ),
    }),
    [],
  );

  function resolveRequest(isConfirmed) {
    const answeredRequests = requests.filter(
      ({ title }) => title === request.title,
    );
    setRequests(current =>
      current.filter(other => !answeredRequests.includes(other)),
    );
    answeredRequests.forEach(({ resolve }) => resolve(isConfirmed));
  }

  return (
    <DialogContext value={dialog}>
      {children}
      {request && (
        <Dialog
          isOpen
          title={request.title}
          message={request.message}
          onClose={() => resolveRequest(false)}
          actions={[
            {
              label: request.confirmLabel,
              variant: request.isDestructive ? 'danger' : 'primary',
              onPress: () => resolveRequest(true),
            },
            {
              label: request.cancelLabel ?? t('common.cancel'),
              variant: 'secondary',
              onPress: () => resolveRequest(false),
            },
          ]}
        />
      )}
    </DialogContext>
  );
}
