import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectOwnedPaints } from '../../redux/ownedPaintsSlice';
import { selectIsPremium } from '../../redux/purchaseSlice';
import { selectShoppingItems } from '../../redux/shoppingItemsSlice';
import { FREE_LIMITS } from '../../utils/records/limits';
import { AppText } from '../common/AppText';

const RECORD_SELECTORS = {
  ownedPaints: selectOwnedPaints,
  shoppingItems: selectShoppingItems,
};

/** Shows a free user how many distinct paints they would have after adding selectedIds. */
export function FreeLimitCount({ limitName, selectedIds }) {
  const { t } = useTranslation();
  const isPremium = useSelector(selectIsPremium);
  const records = useSelector(RECORD_SELECTORS[limitName]);
  if (isPremium) {
    return null;
  }

  const limit = FREE_LIMITS[limitName];
  const total =
    selectedIds.size +
    records.filter(({ catalogId }) => !selectedIds.has(catalogId)).length;
  const isOverLimit = total > Math.max(limit, records.length);

  return (
    <AppText
      variant="caption"
      color={isOverLimit ? 'warning' : 'textSecondary'}
      isCentered
      accessibilityLiveRegion="polite"
    >
      {isOverLimit
        ? t('picker.overLimit', { count: total - limit, limit })
        : t(`picker.freeCount.${limitName}`, { total, limit })}
    </AppText>
  );
}
