import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseRangeKey } from '../../utils/catalog/paintFilters';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { FilterSection } from './FilterSection';

/** Lists the ranges of each chosen maker. All makers together have too many to scan. */
export function RangeSections({ values, filters, onChange }) {
  const { t } = useTranslation();

  if (filters.makers.length === 0) {
    return (
      <Section title={t('filters.name.ranges')}>
        <AppText variant="label" color="textSecondary" style={styles.hint}>
          {t('filters.rangeHint')}
        </AppText>
      </Section>
    );
  }
  return filters.makers.map(maker => (
    <FilterSection
      key={maker}
      title={t('filters.rangesOfMaker', { maker })}
      filterName="ranges"
      values={values.filter(key => parseRangeKey(key).maker === maker)}
      filters={filters}
      onChange={onChange}
    />
  ));
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
