import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useOpenPaintDetail } from '../../hooks/useOpenPaintDetail';
import { selectOwnedPaintIds } from '../../redux/ownedPaintsSlice';
import { AppText } from './AppText';
import { Card } from './Card';
import { OwnershipBadge } from './OwnershipBadge';
import { PaintRow } from './PaintRow';

/** Lists `matches` (`[{paint, deltaE}]`). Each row opens Paint Detail. */
export function PaintMatchList({ matches }) {
  const { t } = useTranslation();
  const openPaintDetail = useOpenPaintDetail();
  const ownedPaintIds = useSelector(selectOwnedPaintIds);

  return (
    <Card>
      {matches.map(({ paint, deltaE }, index) => (
        // Keyed by rank, so that rows update in position while a slider moves.
        <PaintRow
          key={index}
          paint={paint}
          value={
            <>
              <AppText variant="label" color="textSecondary" isTabular>
                {t('color.deltaE', { deltaE })}
              </AppText>
              {ownedPaintIds.has(paint.id) && <OwnershipBadge isOwned />}
            </>
          }
          onPress={() => openPaintDetail(paint.id)}
        />
      ))}
    </Card>
  );
}
