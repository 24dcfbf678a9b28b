import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseRangeKey } from '../../utils/catalog/paintFilters';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { FilterSection } from './FilterSection';

// One maker's ranges would otherwise fill the sheet.
const COLLAPSED_RANGE_COUNT = 4;

const listRangeMakers = rangeKeys =>
  Array.from(new Set(rangeKeys.map(key => parseRangeKey(key).maker)));

/**
 * Lists ranges by maker, for the chosen makers. With no maker chosen, every maker is listed only
 * if `isOnlySection`, because so many ranges would push the other sections out of view.
 */
export function RangeSections({ values, filters, isOnlySection, onChange }) {
  const { t } = useTranslation();
  const hasChosenMaker = filters.makers.length > 0;
  const makers = hasChosenMaker
    ? filters.makers
    : listRangeMakers(isOnlySection ? values : filters.ranges);

  if (makers.length === 0) {
    return (
      <Section title={t('filters.name.ranges')}>
        <AppText variant="label" color="textSecondary" style={styles.hint}>
          {t('filters.rangeHint')}
        </AppText>
      </Section>
    );
  }
  return makers.map(maker => (
    <FilterSection
      key={maker}
      title={t('filters.rangesOfMaker', { maker })}
      filterName="ranges"
      values={values.filter(key => parseRangeKey(key).maker === maker)}
      filters={filters}
      collapsedCount={hasChosenMaker ? undefined : COLLAPSED_RANGE_COUNT}
      onChange={onChange}
    />
  ));
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
