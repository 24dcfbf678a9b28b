import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePickerQuery } from '../../hooks/usePickerQuery';
import { usePickerResults } from '../../hooks/usePickerResults';
import {
  countActiveFilters,
  EMPTY_FILTERS,
} from '../../utils/catalog/paintFilters';
import { SPACING } from '../../utils/theme';
import { Chip } from '../common/Chip';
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
  const { query, changeQuery, selectQueryText, inputProps } = usePickerQuery(
    request.initialQuery,
  );
  // The Selected filter lists a snapshot, so that a paint deselected by mistake can be selected again.
  const [reviewedIds, setReviewedIds] = useState(null);
  const [sheet, setSheet] = useState({ isOpen: false, filterNames: [] });

  const { eligiblePaints, results } = usePickerResults(
    request,
    query,
    filters,
    reviewedIds,
  );
  const isReviewing = reviewedIds !== null;
  const isFiltered = isReviewing || countActiveFilters(filters) > 0;

  const pressPaint = useCallback(
    paint => {
      onPressPaint(paint);
      selectQueryText();
    },
    [onPressPaint, selectQueryText],
  );

  function toggleReview() {
    changeQuery('');
    setReviewedIds(isReviewing ? null : selection.selectedIds);
  }

  function clearFilters() {
    setReviewedIds(null);
    onChangeFilters(EMPTY_FILTERS);
  }

  function openSheet(filterNames) {
    setSheet({ isOpen: true, filterNames });
  }

  function openPaintForm() {
    navigation.navigate('UserPaintForm', { barcode: request.barcode, query });
  }

  return (
    <View style={styles.browser}>
      <SearchField
        label={t('picker.searchLabel')}
        {...inputProps}
        selectTextOnFocus={request.isMultiple}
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
      >
        {(isReviewing || selection?.selectedIds.size > 0) && (
          <Chip
            role="checkbox"
            label={t('filters.selected')}
            isSelected={isReviewing}
            onPress={toggleReview}
          />
        )}
      </FilterChips>
      {results.length === 0 ? (
        <NoMatchState
          isFiltered={isFiltered}
          isMixableOnly={request.isMixableOnly}
          onClearFilters={clearFilters}
          onCreatePaint={request.isCreationHidden ? undefined : openPaintForm}
        />
      ) : (
        <PickerList
          paints={results}
          viewKey={JSON.stringify([query, filters, isReviewing])}
          header={
            <ResultSummary
              request={request}
              results={results}
              selection={selection}
              isNarrowed={isFiltered || query.trim() !== ''}
            />
          }
          selectedIds={selection?.selectedIds}
          excludedIds={request.excludedIds}
          onPressPaint={pressPaint}
          onCreatePaint={request.isCreationHidden ? undefined : openPaintForm}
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
