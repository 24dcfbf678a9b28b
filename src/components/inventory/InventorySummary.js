import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectBottleCount,
  selectOwnedPaints,
} from '../../redux/ownedPaintsSlice';
import { selectIsPremium } from '../../redux/purchaseSlice';
import { FREE_LIMITS } from '../../utils/records/limits';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';

/** Shows `matchCount` or, when it is null, the totals and the free limit. */
export function InventorySummary({ matchCount }) {
  const { t } = useTranslation();
  const paintCount = useSelector(state => selectOwnedPaints(state).length);
  const bottleCount = useSelector(selectBottleCount);
  const isPremium = useSelector(selectIsPremium);
  const limit = FREE_LIMITS.ownedPaints;

  function formatTotals() {
    const paints =
      isPremium || paintCount > limit
        ? t('inventory.paintCount', { count: paintCount })
        : t('inventory.paintCountOfLimit', { paintCount, limit });
    return t('inventory.summary', {
      paints,
      bottles: t('inventory.bottleCount', { count: bottleCount }),
    });
  }

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      isTabular
      style={styles.summary}
    >
      {matchCount === null
        ? formatTotals()
        : t('inventory.matchCount', { count: matchCount })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: SPACING.xs },
});
