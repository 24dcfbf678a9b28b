import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/useCatalog';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { ClosestInOtherRanges } from './ClosestInOtherRanges';
import { CustomColorUses } from './CustomColorUses';
import { OwnershipCard } from './OwnershipCard';
import { PaintActions } from './PaintActions';
import { PaintFields } from './PaintFields';
import { PaintSummary } from './PaintSummary';
import { RemovePaintButton } from './RemovePaintButton';

export function PaintDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { catalogId } = route.params;
  const paint = useCatalog().getPaint(catalogId);

  if (!paint) {
    return (
      <Screen dismiss="back">
        <EmptyState
          icon={CircleQuestionMark}
          title={t('paint.unknownName')}
          message={t('paint.unknownDescription')}
        >
          <RemovePaintButton catalogId={catalogId} />
        </EmptyState>
      </Screen>
    );
  }

  const isEditable = paint.isUserPaint && !paint.isDeleted;
  return (
    <Screen
      dismiss="back"
      actions={
        isEditable && (
          <IconButton
            icon={Pencil}
            label={t('userPaint.editTitle')}
            onPress={() =>
              navigation.navigate('UserPaintForm', { userPaintId: catalogId })
            }
          />
        )
      }
    >
      <PaintSummary paint={paint} />
      {paint.isDeleted && <Banner message={t('paintDetail.deletedNotice')} />}
      <OwnershipCard catalogId={catalogId} />
      <PaintActions paint={paint} />
      {paint.hex !== null && <ClosestInOtherRanges paint={paint} />}
      <CustomColorUses catalogId={catalogId} />
      <PaintFields paint={paint} />
      <RemovePaintButton catalogId={catalogId} paint={paint} />
    </Screen>
  );
}
