import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCatalog } from '../../../hooks/useCatalog';
import { usePaintLabels } from '../../../hooks/usePaintLabels';
import { selectOwnedPaintIds } from '../../../redux/ownedPaintsSlice';
import { getBrandLabel } from '../../../utils/catalog/paintLabels';
import { SPACING } from '../../../utils/theme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { OwnershipBadge } from '../../common/OwnershipBadge';
import { Swatch } from '../../common/Swatch';

/** One component of a custom color, summarized on a line of its list row. */
export function IngredientLine({ catalogId, percent }) {
  const { t } = useTranslation();
  const { getTitle } = usePaintLabels();
  const paint = useCatalog().getPaint(catalogId);
  const isOwned = useSelector(state =>
    selectOwnedPaintIds(state).has(catalogId),
  );

  return (
    <View style={styles.line}>
      <AppText variant="captionStrong" isTabular style={styles.percent}>
        {t('common.percent', { percent })}
      </AppText>
      <Swatch paint={paint} size={16} />
      <AppText variant="caption" numberOfLines={2} style={styles.title}>
        {getTitle(paint)}{' '}
        <AppText variant="caption" color="textSecondary">
          {paint && getBrandLabel(paint)}
        </AppText>
      </AppText>
      {isOwned ? (
        <View role="img" aria-label={t('paint.owned')}>
          <Icon icon={Check} size={16} color="success" />
        </View>
      ) : (
        <OwnershipBadge isOwned={false} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 24,
  },
  percent: { minWidth: 30, textAlign: 'right' },
  title: { flex: 1 },
});
