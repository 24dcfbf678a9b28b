import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { usePaywall } from '../../hooks/usePaywall';
import { selectIsPremium } from '../../redux/purchaseSlice';
import {
  RECIPE_PAINT_COUNTS,
  selectMaxPaintCount,
} from '../../redux/searchOptionsSlice';
import { exceedsFreeLimit } from '../../utils/records/limits';
import { SPACING } from '../../utils/theme';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';

export function PaintCountRow({ onChange }) {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const isPremium = useSelector(selectIsPremium);
  const maxPaintCount = useSelector(selectMaxPaintCount);
  const isLocked = count =>
    exceedsFreeLimit('recipePaintCount', count, isPremium);

  async function selectCount(count) {
    if (!isLocked(count) || (await openPaywall('recipePaintCount'))) {
      onChange(count);
    }
  }

  const options = RECIPE_PAINT_COUNTS.map(count => ({
    value: count,
    label: String(count),
    icon: isLocked(count) ? Lock : undefined,
    accessibilityLabel: t(
      isLocked(count) ? 'search.upToPremium' : 'search.upTo',
      { count },
    ),
  }));

  return (
    <ListRow
      style={styles.row}
      label={t('search.paintCount')}
      description={t('search.upTo', { count: maxPaintCount })}
      trailing={
        <SegmentedControl
          isCompact
          label={t('search.paintCount')}
          options={options}
          value={maxPaintCount}
          onChange={selectCount}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});
