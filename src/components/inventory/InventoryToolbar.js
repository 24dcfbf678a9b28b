import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  setInventoryLayout,
  setInventorySortKey,
} from '../../redux/inventoryViewSlice';
import { INVENTORY_SORT_KEYS } from '../../utils/inventory/sortKeys';
import { MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { OptionSheet } from '../common/OptionSheet';
import { Touchable } from '../common/Touchable';
import { InventorySummary } from './InventorySummary';

export function InventoryToolbar({ layout, sortKey, isSortable, matchCount }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const isGrid = layout === 'grid';
  const sortLabel = t(`inventory.sort.${sortKey}`);

  return (
    <View style={styles.toolbar}>
      <InventorySummary matchCount={matchCount} />
      {isSortable && (
        <Touchable
          aria-label={t('inventory.sortButton', { sort: sortLabel })}
          onPress={() => setIsSortSheetOpen(true)}
          style={styles.sortButton}
        >
          <Icon icon={ArrowUpDown} size={15} color="textSecondary" />
          <AppText variant="label" color="textSecondary">
            {sortLabel}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon={isGrid ? List : LayoutGrid}
        label={isGrid ? t('inventory.showList') : t('inventory.showGrid')}
        variant="plain"
        onPress={() => dispatch(setInventoryLayout(isGrid ? 'list' : 'grid'))}
      />
      <OptionSheet
        title={t('inventory.sortTitle')}
        options={INVENTORY_SORT_KEYS.map(value => ({
          value,
          label: t(`inventory.sort.${value}`),
          description: t(`inventory.sortDescription.${value}`),
        }))}
        value={sortKey}
        onSelect={value => dispatch(setInventorySortKey(value))}
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
  },
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.sm,
  },
});
