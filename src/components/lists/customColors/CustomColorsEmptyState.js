import { useNavigation } from '@react-navigation/native';
import Blend from 'lucide-react-native/icons/blend';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { SegmentScrollView } from '../SegmentScrollView';
import { RecipeCardIllustration } from './RecipeCardIllustration';

export function CustomColorsEmptyState() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SegmentScrollView>
      <EmptyState
        illustration={<RecipeCardIllustration />}
        title={t('customColors.emptyTitle')}
        message={t('customColors.emptyMessage')}
      >
        <Button
          icon={Blend}
          label={t('customColors.emptyMixAction')}
          onPress={() => navigation.navigate('Mix')}
        />
        <Button
          label={t('customColors.emptySearchAction')}
          variant="secondary"
          onPress={() => navigation.navigate('Search')}
        />
      </EmptyState>
    </SegmentScrollView>
  );
}
