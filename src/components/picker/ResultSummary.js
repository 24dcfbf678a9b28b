import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { BulkActionButton } from './BulkActionButton';

/** The result count and, in bulk entry, the action that applies to all results. */
export function ResultSummary({ request, results, selection, isNarrowed }) {
  const { t } = useTranslation();
  const { isBulkEntry, limitName } = request;

  return (
    <View style={[styles.summary, isBulkEntry && styles.touchRow]}>
      <AppText
        variant="caption"
        color="textSecondary"
        accessibilityLiveRegion="polite"
        style={styles.count}
      >
        {t('picker.resultCount', { count: results.length })}
      </AppText>
      {isBulkEntry && (
        <BulkActionButton
          results={results}
          selection={selection}
          limitName={limitName}
          isNarrowed={isNarrowed}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  count: { paddingVertical: SPACING.sm },
  touchRow: { minHeight: MIN_TOUCH_SIZE },
});
