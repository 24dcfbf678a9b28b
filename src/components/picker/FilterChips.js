import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useFilterLabels } from '../../hooks/useFilterLabels';
import { setFilterValues } from '../../utils/catalog/paintFilters';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';

// The other filters have a chip only while they are active.
const PERMANENT_CHIP_NAMES = ['makers', 'ranges', 'types', 'colorFamilies'];

/** One chip per filter, after `children`. An inactive chip opens its part of the sheet; an active one clears it. */
export function FilterChips({ filters, onChange, onOpenSheet, children }) {
  const { t } = useTranslation();
  const getValueLabel = useFilterLabels();

  function renderChip(filterName) {
    const values = filters[filterName];
    if (values.length === 0) {
      return (
        PERMANENT_CHIP_NAMES.includes(filterName) && (
          <Chip
            label={t(`filters.name.${filterName}`)}
            onPress={() => onOpenSheet([filterName])}
          />
        )
      );
    }
    const firstLabel = getValueLabel(filterName, values[0]);
    const extra = values.length - 1;
    const label =
      extra === 0
        ? firstLabel
        : t('filters.severalValues', { label: firstLabel, extra });
    return (
      <Chip
        label={label}
        aria-label={t('filters.remove', { label })}
        isSelected
        trailingIcon={X}
        onPress={() => onChange(setFilterValues(filters, filterName, []))}
      />
    );
  }

  return (
    <ChipGroup isScrollable>
      {children}
      {renderChip('makers')}
      {renderChip('ranges')}
      {renderChip('types')}
      {renderChip('colorFamilies')}
      <Chip
        role="checkbox"
        label={t('filters.owned')}
        isSelected={filters.isOwnedOnly}
        onPress={() =>
          onChange({ ...filters, isOwnedOnly: !filters.isOwnedOnly })
        }
      />
      {renderChip('solvents')}
      {renderChip('categories')}
    </ChipGroup>
  );
}
