import { useNavigation } from '@react-navigation/native';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { DonutIllustration } from './DonutIllustration';

export function StatisticsEmptyState() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<DonutIllustration icon={PaintBucket} />}
      title={t('statistics.emptyTitle')}
      message={t('statistics.emptyMessage')}
    >
      <Button
        label={t('statistics.emptyAction')}
        onPress={() => navigation.navigate('MyPaints')}
      />
    </EmptyState>
  );
}
