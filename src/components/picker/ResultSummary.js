import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

// Selecting the whole catalog is never intended, so the results must be narrowed first.
function getBulkAction(results, selection, isNarrowed) {
  const { selectedIds, setPaintsSelected, clearSelection } = selection;
  if (!isNarrowed) {
    return (
      selectedIds.size > 0 && {
        labelKey: 'picker.clearSelection',
        onPress: clearSelection,
      }
    );
  }
  const isAllSelected = results.every(({ id }) => selectedIds.has(id));
  return {
    labelKey: isAllSelected ? 'picker.deselectAll' : 'picker.selectAll',
    onPress: () => setPaintsSelected(results, !isAllSelected),
  };
}

/** The result count and, in multi-select, the action that applies to all results. */
export function ResultSummary({ results, selection, isNarrowed }) {
  const { t } = useTranslation();
  const action = selection && getBulkAction(results, selection, isNarrowed);

  return (
    <View style={[styles.summary, selection && styles.touchRow]}>
      <AppText
        variant="caption"
        color="textSecondary"
        accessibilityLiveRegion="polite"
        style={styles.count}
      >
        {t('picker.resultCount', { count: results.length })}
      </AppText>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, styles.touchRow]}
        >
          <AppText variant="captionStrong">{t(action.labelKey)}</AppText>
        </Touchable>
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
  action: { justifyContent: 'center', paddingLeft: SPACING.md },
  touchRow: { minHeight: MIN_TOUCH_SIZE },
});
