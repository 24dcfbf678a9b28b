import { useTranslation } from 'react-i18next';
import { parseRangeKey } from '../utils/catalog/paintFilters';

const STRING_GROUPS = {
  types: 'type',
  colorFamilies: 'colorFamily',
  solvents: 'solvent',
  categories: 'category',
};

/** Returns `getValueLabel(filterName, value)`, where filterName is a list in EMPTY_FILTERS. */
export function useFilterLabels() {
  const { t } = useTranslation();

  return function getValueLabel(filterName, value) {
    if (filterName === 'makers') {
      return value || t('filters.noMaker');
    }
    if (filterName === 'ranges') {
      return parseRangeKey(value).range;
    }
    return t(`paint.${STRING_GROUPS[filterName]}.${value}`);
  };
}
