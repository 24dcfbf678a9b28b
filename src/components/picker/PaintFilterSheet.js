import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listFilterOptions } from '../../utils/catalog/listFilterOptions';
import {
  countActiveFilters,
  EMPTY_FILTERS,
} from '../../utils/catalog/paintFilters';
import { SPACING } from '../../utils/theme';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { FilterSection } from './FilterSection';
import { RangeSections } from './RangeSections';

export const LIST_FILTER_NAMES = [
  'makers',
  'ranges',
  'types',
  'colorFamilies',
  'solvents',
  'categories',
];

// A component of its own, so that the options are computed only while the sheet is presented.
function FilterSections({ filterNames, paints, filters, onChange }) {
  const { t } = useTranslation();
  const options = useMemo(() => listFilterOptions(paints), [paints]);

  return filterNames.map(filterName => {
    if (filterName === 'isOwnedOnly') {
      return (
        <SwitchRow
          key={filterName}
          label={t('filters.ownedOnly')}
          isOn={filters.isOwnedOnly}
          onChange={isOwnedOnly => onChange({ ...filters, isOwnedOnly })}
          style={styles.switchRow}
        />
      );
    }
    // A chosen value stays listed after its last paint is gone, so that it can be cleared.
    const values = Array.from(
      new Set([...options[filterName], ...filters[filterName]]),
    );
    const sectionProps = { values, filters, onChange };
    return filterName === 'ranges' ? (
      <RangeSections
        key={filterName}
        isOnlySection={filterNames.length === 1}
        {...sectionProps}
      />
    ) : (
      <FilterSection
        key={filterName}
        filterName={filterName}
        title={t(`filters.name.${filterName}`)}
        {...sectionProps}
      />
    );
  });
}

/**
 * Edits `filters` and reports each change at once. It offers the values that `paints` have.
 * `filterNames` lists the keys of EMPTY_FILTERS to show. `resultCount` is optional.
 */
export function PaintFilterSheet({
  isOpen,
  onClose,
  filters,
  onChange,
  paints,
  filterNames = LIST_FILTER_NAMES,
  resultCount,
}) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t('filters.title')}
      isOpen={isOpen}
      onClose={onClose}
      actions={
        <Button
          label={t('filters.reset')}
          variant="plain"
          isCompact
          disabled={countActiveFilters(filters) === 0}
          onPress={() => onChange(EMPTY_FILTERS)}
        />
      }
    >
      <View style={styles.sections}>
        <FilterSections
          filterNames={filterNames}
          paints={paints}
          filters={filters}
          onChange={onChange}
        />
      </View>
      <Button
        label={
          resultCount === undefined
            ? t('common.done')
            : t('filters.showResults', { count: resultCount })
        }
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xs },
  switchRow: { minHeight: 48, paddingHorizontal: SPACING.xs },
});
