import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCatalog } from '../../hooks/useCatalog';
import { useOpenPaintDetail } from '../../hooks/useOpenPaintDetail';
import { selectOwnedPaintIds } from '../../redux/ownedPaintsSlice';
import { AppText } from './AppText';
import { OwnershipBadge } from './OwnershipBadge';
import { PaintRow } from './PaintRow';

/** One paint of a recipe, with its percent and whether it is owned. It opens Paint Detail. */
export function RecipeRow({ catalogId, percent, isCompact }) {
  const { t } = useTranslation();
  const paint = useCatalog().getPaint(catalogId);
  const isOwned = useSelector(state =>
    selectOwnedPaintIds(state).has(catalogId),
  );
  const openPaintDetail = useOpenPaintDetail();

  return (
    <PaintRow
      paint={paint}
      isCompact={isCompact}
      value={
        <>
          <AppText variant="heading" isTabular>
            {t('common.percent', { percent })}
          </AppText>
          <OwnershipBadge isOwned={isOwned} />
        </>
      }
      onPress={paint && (() => openPaintDetail(catalogId))}
    />
  );
}
