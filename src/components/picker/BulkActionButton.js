import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectListedRecords } from '../../redux/selectListedRecords';
import { MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

function getBulkAction({ results, selection, listedIds, isNarrowed }) {
  const { selectedIds, setPaintsSelected, clearSelection } = selection;
  // Selecting the whole catalog is never intended, so the results must be narrowed first.
  if (!isNarrowed) {
    return (
      selectedIds.size > 0 && {
        labelKey: 'picker.clearSelection',
        onPress: clearSelection,
      }
    );
  }
  // Selecting a listed paint would raise its quantity.
  const unlistedPaints = results.filter(({ id }) => !listedIds.has(id));
  if (unlistedPaints.some(({ id }) => !selectedIds.has(id))) {
    return {
      labelKey: 'picker.selectAll',
      onPress: () => setPaintsSelected(unlistedPaints, true),
    };
  }
  return (
    results.some(({ id }) => selectedIds.has(id)) && {
      labelKey: 'picker.deselectAll',
      onPress: () => setPaintsSelected(results, false),
    }
  );
}

/** Selects or deselects all of `results` in bulk entry. */
export function BulkActionButton({
  results,
  selection,
  limitName,
  isNarrowed,
}) {
  const { t } = useTranslation();
  const records = useSelector(state => selectListedRecords(state, limitName));
  const listedIds = useMemo(
    () => new Set(records.map(({ catalogId }) => catalogId)),
    [records],
  );
  const action = getBulkAction({ results, selection, listedIds, isNarrowed });

  return (
    action && (
      <Touchable onPress={action.onPress} style={styles.button}>
        <AppText variant="captionStrong">{t(action.labelKey)}</AppText>
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
  },
});
