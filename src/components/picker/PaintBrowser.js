import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { usePickerResults } from '../../hooks/usePickerResults';
import {
  countActiveFilters,
  EMPTY_FILTERS,
} from '../../utils/catalog/paintFilters';
import { SPACING } from '../../utils/theme';
import { SearchField } from '../common/SearchField';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { NoMatchState } from './NoMatchState';
import { LIST_FILTER_NAMES, PaintFilterSheet } from './PaintFilterSheet';
import { PickerList } from './PickerList';
import { ResultSummary } from './ResultSummary';

const ALL_FILTER_NAMES = ['isOwnedOnly', ...LIST_FILTER_NAMES];

/** The picker's lookup field, filters and results. `selection` is given in multi-select only. */
export function PaintBrowser({
  request,
  filters,
  selection,
  onChangeFilters,
  onPressPaint,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState({ isOpen: false, filterNames: [] });
  const deferredQuery = useDeferredValue(query);
  const { eligiblePaints, results } = usePickerResults(
    request,
    deferredQuery,
    filters,
  );
  const isFiltered = countActiveFilters(filters) > 0;

  function openSheet(filterNames) {
    Keyboard.dismiss();
    setSheet({ isOpen: true, filterNames });
  }

  function openPaintForm() {
    navigation.navigate('UserPaintForm', { barcode: request.barcode, query });
  }

  return (
    <View style={styles.browser}>
      <SearchField
        label={t('picker.searchLabel')}
        value={query}
        onChangeText={setQuery}
        trailing={
          <FilterButton
            filters={filters}
            onPress={() => openSheet(ALL_FILTER_NAMES)}
          />
        }
      />
      <FilterChips
        filters={filters}
        onChange={onChangeFilters}
        onOpenSheet={openSheet}
      />
      {results.length === 0 ? (
        <NoMatchState
          isFiltered={isFiltered}
          isMixableOnly={request.isMixableOnly}
          onClearFilters={() => onChangeFilters(EMPTY_FILTERS)}
          onCreatePaint={openPaintForm}
        />
      ) : (
        <PickerList
          paints={results}
          viewKey={JSON.stringify([deferredQuery, filters])}
          header={
            <ResultSummary
              request={request}
              results={results}
              selection={selection}
              isNarrowed={isFiltered || deferredQuery.trim() !== ''}
            />
          }
          selectedIds={selection?.selectedIds}
          excludedIds={request.excludedIds}
          onPressPaint={onPressPaint}
          onCreatePaint={openPaintForm}
        />
      )}
      <PaintFilterSheet
        {...sheet}
        filters={filters}
        paints={eligiblePaints}
        resultCount={results.length}
        onChange={onChangeFilters}
        onClose={() => setSheet(current => ({ ...current, isOpen: false }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, gap: SPACING.xs },
});
