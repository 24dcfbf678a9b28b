import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePurchase } from '../../hooks/usePurchase';
import { FREE_LIMITS } from '../../utils/records/limits';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { FlexibleChipFan } from './FlexibleChipFan';
import { PaywallActions } from './PaywallActions';
import { PaywallSuccess } from './PaywallSuccess';
import { PlanTable } from './PlanTable';

export function PaywallScreen({ route }) {
  const { t } = useTranslation();
  const purchase = usePurchase();
  const [wasPremiumOnOpen] = useState(purchase.isPremium);
  const limitName = route.params?.limitName;

  if (purchase.isPremium && !wasPremiumOnOpen) {
    return <PaywallSuccess />;
  }

  const offer = limitName
    ? t(`paywall.limit.${limitName}`, { max: FREE_LIMITS[limitName] })
    : t('paywall.offer');

  return (
    <Screen dismiss="close">
      <FlexibleChipFan maxHeight={160} />
      <View style={styles.introduction}>
        <AppText
          role="heading"
          variant="title"
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          {t('paywall.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {purchase.isPremium ? t('purchase.premiumDescription') : offer}
        </AppText>
      </View>
      <View style={styles.plans}>
        <PlanTable limitName={limitName} />
      </View>
      <PaywallActions purchase={purchase} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.xs },
  plans: { flexGrow: 0.5 },
});
