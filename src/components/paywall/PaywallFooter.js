import { useTranslation } from 'react-i18next';
import { usePremiumPrice } from '../../hooks/usePremiumPrice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { PurchaseBanner } from './PurchaseBanner';
import { RestoreButton } from './RestoreButton';

/** `purchase` is the result of usePurchase. */
export function PaywallFooter({ purchase }) {
  const { t } = useTranslation();
  const price = usePremiumPrice();

  return (
    <>
      {purchase.message && <PurchaseBanner message={purchase.message} />}
      {!purchase.isPremium && (
        <>
          <Button
            label={
              price
                ? t('paywall.unlockForPrice', { price })
                : t('paywall.unlock')
            }
            isBusy={purchase.operation === 'buy'}
            disabled={purchase.operation !== null}
            onPress={purchase.startPurchase}
          />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('paywall.onePayment')}
          </AppText>
        </>
      )}
      <RestoreButton purchase={purchase} />
    </>
  );
}
