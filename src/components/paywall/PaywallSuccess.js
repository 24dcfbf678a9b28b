import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ChipFan } from '../common/ChipFan';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

const DISPLAY_DURATION_MS = 900;

/** Confirms the unlock, then closes the Paywall so that the interrupted action completes. */
export function PaywallSuccess() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('paywall.successTitle'));

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(navigation.goBack, DISPLAY_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }, [navigation]),
  );

  return (
    <Screen dismiss="close">
      <EmptyState
        illustration={<ChipFan />}
        title={t('paywall.successTitle')}
        message={t('paywall.successMessage')}
      />
    </Screen>
  );
}
