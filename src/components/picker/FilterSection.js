import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilterLabels } from '../../hooks/useFilterLabels';
import { toggleFilterValue } from '../../utils/catalog/paintFilters';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Section } from '../common/Section';
import { Swatch } from '../common/Swatch';
import { COLOR_FAMILY_HEXES } from '../lists/chartColors';

/**
 * One checkbox chip for each of `values` in the list `filters[filterName]`.
 * Unselected values after the first `collapsedCount` appear on request.
 */
export function FilterSection({
  title,
  filterName,
  values,
  filters,
  collapsedCount = Infinity,
  onChange,
}) {
  const { t } = useTranslation();
  const getValueLabel = useFilterLabels();
  const [isExpanded, setIsExpanded] = useState(false);
  if (values.length === 0) {
    return null;
  }
  const visibleValues = values.filter(
    (value, index) =>
      isExpanded ||
      index < collapsedCount ||
      filters[filterName].includes(value),
  );
  const extra = values.length - visibleValues.length;

  return (
    <Section title={title}>
      <ChipGroup role="group" aria-label={title}>
        {visibleValues.map(value => (
          <Chip
            key={value}
            role="checkbox"
            leading={
              filterName === 'colorFamilies' && (
                <Swatch hex={COLOR_FAMILY_HEXES[value]} size={16} />
              )
            }
            label={getValueLabel(filterName, value)}
            isSelected={filters[filterName].includes(value)}
            onPress={() =>
              onChange(toggleFilterValue(filters, filterName, value))
            }
          />
        ))}
        {extra > 0 && (
          <Chip
            label={t('filters.showMore', { extra })}
            trailingIcon={ChevronDown}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </Section>
  );
}
