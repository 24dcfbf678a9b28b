import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function LoadingStep() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen title={t('sampler.title')} dismiss="close">
      <EmptyState
        illustration={<ActivityIndicator size="large" color={colors.text} />}
        title={t('sampler.loading')}
      />
    </Screen>
  );
}
