import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useInventoryItems } from '../../hooks/useInventoryItems';
import {
  selectInventoryLayout,
  selectInventorySortKey,
} from '../../redux/inventoryViewSlice';
import {
  countActiveFilters,
  EMPTY_FILTERS,
} from '../../utils/catalog/paintFilters';
import { calculateGridLayout } from '../../utils/inventory/calculateGridLayout';
import { SearchField } from '../common/SearchField';
import { FilterButton } from '../picker/FilterButton';
import { PaintFilterSheet } from '../picker/PaintFilterSheet';
import { InventoryList } from './InventoryList';
import { InventoryToolbar } from './InventoryToolbar';
import { NoInventoryMatch } from './NoInventoryMatch';

/** The lookup field, filters, toolbar and paints of an inventory that is not empty. */
export function InventoryBrowser({ onAdd }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const layout = useSelector(selectInventoryLayout);
  const sortKey = useSelector(selectInventorySortKey);
  const [width, setWidth] = useState(windowWidth);
  const [queryText, setQueryText] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  const query = queryText.trim();
  const viewKey = JSON.stringify([query, filters, layout, sortKey]);
  const { columnCount, tileSize } = calculateGridLayout(width, fontScale);
  const { items, paints, matchCount } = useInventoryItems({
    query,
    filters,
    sortKey,
    layout,
    columnCount,
    refreshKey: `${layout}/${sortKey}/${isFocused}`,
  });

  function showAllPaints() {
    setQueryText('');
    setFilters(EMPTY_FILTERS);
  }

  // The lookup and filters could hide the paints that are about to be added.
  function addFromCatalog() {
    showAllPaints();
    onAdd(queryText);
  }

  return (
    <View
      style={styles.browser}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <SearchField
        label={t('picker.searchLabel')}
        value={queryText}
        onChangeText={setQueryText}
        trailing={
          <FilterButton
            filters={filters}
            onPress={() => setIsFilterSheetOpen(true)}
          />
        }
      />
      <InventoryToolbar
        layout={layout}
        sortKey={sortKey}
        isSortable={query === ''}
        matchCount={matchCount}
      />
      {matchCount === 0 ? (
        <NoInventoryMatch
          hasFilters={countActiveFilters(filters) > 0}
          onShowAll={showAllPaints}
          onAdd={addFromCatalog}
        />
      ) : (
        <InventoryList items={items} tileSize={tileSize} viewKey={viewKey} />
      )}
      <PaintFilterSheet
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        filters={filters}
        onChange={setFilters}
        paints={paints}
        resultCount={matchCount ?? undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1 },
});
