import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePurchase } from '../../hooks/usePurchase';
import { FREE_LIMITS } from '../../utils/records/limits';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { ChipFan } from '../common/ChipFan';
import { Screen } from '../common/Screen';
import { PaywallFooter } from './PaywallFooter';
import { PaywallSuccess } from './PaywallSuccess';
import { PlanTable } from './PlanTable';

// Below this height, the illustration would push the table out of view.
const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

export function PaywallScreen({ route }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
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
    <Screen dismiss="close" footer={<PaywallFooter purchase={purchase} />}>
      <View style={styles.introduction}>
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <ChipFan />}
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
      <PlanTable limitName={limitName} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.xs },
});
