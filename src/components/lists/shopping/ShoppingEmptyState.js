import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useShoppingActions } from '../../../hooks/useShoppingActions';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { SegmentScrollView } from '../SegmentScrollView';
import { BasketIllustration } from './BasketIllustration';

export function ShoppingEmptyState() {
  const { t } = useTranslation();
  const { pickItems } = useShoppingActions();

  return (
    <SegmentScrollView>
      <EmptyState
        illustration={<BasketIllustration />}
        title={t('shopping.emptyTitle')}
        message={t('shopping.emptyMessage')}
      >
        <Button
          icon={Plus}
          label={t('shopping.emptyAction')}
          onPress={pickItems}
        />
      </EmptyState>
    </SegmentScrollView>
  );
}
