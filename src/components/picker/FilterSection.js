import { useFilterLabels } from '../../hooks/useFilterLabels';
import { toggleFilterValue } from '../../utils/catalog/paintFilters';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Section } from '../common/Section';
import { Swatch } from '../common/Swatch';
import { COLOR_FAMILY_HEXES } from '../lists/chartColors';

/** One checkbox chip for each of `values` in the list `filters[filterName]`. */
export function FilterSection({
  title,
  filterName,
  values,
  filters,
  onChange,
}) {
  const getValueLabel = useFilterLabels();
  if (values.length === 0) {
    return null;
  }

  return (
    <Section title={title}>
      <ChipGroup role="group" aria-label={title}>
        {values.map(value => (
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
      </ChipGroup>
    </Section>
  );
}
