import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { usePaywall } from '../../hooks/usePaywall';
import { usePremiumPrice } from '../../hooks/usePremiumPrice';
import { usePurchase } from '../../hooks/usePurchase';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ChipFan } from '../common/ChipFan';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PurchaseBanner } from '../paywall/PurchaseBanner';
import { RestoreButton } from '../paywall/RestoreButton';

export function PremiumCard() {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const purchase = usePurchase();
  const price = usePremiumPrice();
  const plan = purchase.isPremium ? 'premium' : 'free';

  return (
    <Card isPadded style={styles.card}>
      <Touchable onPress={() => openPaywall()} style={styles.status}>
        <ChipFan width={64} />
        <View style={styles.labels}>
          <AppText variant="heading">{t(`purchase.${plan}Title`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`purchase.${plan}Description`)}
          </AppText>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Touchable>
      {purchase.message && <PurchaseBanner message={purchase.message} />}
      <View>
        {!purchase.isPremium && (
          <Button
            label={
              price ? t('purchase.buyForPrice', { price }) : t('purchase.buy')
            }
            isBusy={purchase.operation === 'buy'}
            disabled={purchase.operation !== null}
            onPress={purchase.startPurchase}
          />
        )}
        <RestoreButton purchase={purchase} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
});
