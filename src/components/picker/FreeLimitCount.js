import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsPremium } from '../../redux/purchaseSlice';
import { selectListedRecords } from '../../redux/selectListedRecords';
import { exceedsFreeLimit, FREE_LIMITS } from '../../utils/records/limits';
import { AppText } from '../common/AppText';

/** Shows a free user how many distinct paints they would have after adding selectedIds. */
export function FreeLimitCount({ limitName, selectedIds }) {
  const { t } = useTranslation();
  const isPremium = useSelector(selectIsPremium);
  const records = useSelector(state => selectListedRecords(state, limitName));
  if (isPremium) {
    return null;
  }

  const limit = FREE_LIMITS[limitName];
  const total =
    selectedIds.size +
    records.filter(({ catalogId }) => !selectedIds.has(catalogId)).length;
  const isOverLimit =
    total > records.length && exceedsFreeLimit(limitName, total, isPremium);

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
