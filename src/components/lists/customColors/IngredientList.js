import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useCatalog } from '../../../hooks/useCatalog';
import { useOpenPaintDetail } from '../../../hooks/useOpenPaintDetail';
import { selectOwnedPaintIds } from '../../../redux/ownedPaintsSlice';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { OwnershipBadge } from '../../common/OwnershipBadge';
import { PaintRow } from '../../common/PaintRow';
import { Section } from '../../common/Section';

export function IngredientList({ components }) {
  const { t } = useTranslation();
  const { getPaint } = useCatalog();
  const ownedPaintIds = useSelector(selectOwnedPaintIds);
  const openPaintDetail = useOpenPaintDetail();

  return (
    <Section title={t('customColors.ingredients')}>
      <Card>
        {components.map(({ catalogId, percent }) => {
          const paint = getPaint(catalogId);
          return (
            <PaintRow
              key={catalogId}
              paint={paint}
              badge={<OwnershipBadge isOwned={ownedPaintIds.has(catalogId)} />}
              value={
                <AppText variant="heading" isTabular style={styles.percent}>
                  {t('common.percent', { percent })}
                </AppText>
              }
              onPress={paint && (() => openPaintDetail(catalogId))}
            />
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  percent: { minWidth: 42, textAlign: 'right' },
});
