import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

/** `purchase` is the result of usePurchase. */
export function RestoreButton({ purchase }) {
  const { t } = useTranslation();

  return (
    <Button
      isCompact
      variant="plain"
      label={t('purchase.restore')}
      isBusy={purchase.operation === 'restore'}
      disabled={purchase.operation !== null}
      onPress={purchase.startRestore}
    />
  );
}
