import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePremiumPrice } from '../../hooks/usePremiumPrice';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { PurchaseBanner } from './PurchaseBanner';
import { RestoreButton } from './RestoreButton';

/** `purchase` is the result of usePurchase. */
export function PaywallActions({ purchase }) {
  const { t } = useTranslation();
  const price = usePremiumPrice();

  return (
    <View style={styles.actions}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
