import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useOpenPaintDetail } from '../../hooks/useOpenPaintDetail';
import { selectOwnedPaintIds } from '../../redux/ownedPaintsSlice';
import { SPACING } from '../../utils/theme';
import { Button } from '../common/Button';
import { PickerRow } from './PickerRow';

// By default the list follows a visible row to its new index, and so skips the best matches.
const POSITION_OPTIONS = { disabled: true };

const getPaintId = paint => paint.id;

/** The virtualized results. It scrolls to the top whenever `scrollResetKey` changes. */
export function PickerList({
  paints,
  scrollResetKey,
  header,
  selectedIds,
  excludedIds,
  onPressPaint,
  onCreatePaint,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const openPaintDetail = useOpenPaintDetail();
  const ownedPaintIds = useSelector(selectOwnedPaintIds);
  const excludedIdSet = useMemo(() => new Set(excludedIds), [excludedIds]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={paints}
      keyExtractor={getPaintId}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={
        <Button
          label={t('picker.createPaint')}
          icon={Plus}
          variant="plain"
          onPress={onCreatePaint}
          style={styles.createButton}
        />
      }
      renderItem={({ item: paint, index }) => (
        <PickerRow
          paint={paint}
          isFirst={index === 0}
          isLast={index === paints.length - 1}
          isOwned={ownedPaintIds.has(paint.id)}
          isExcluded={excludedIdSet.has(paint.id)}
          isChecked={selectedIds?.has(paint.id)}
          onPress={onPressPaint}
          onOpenDetail={openPaintDetail}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  createButton: { marginVertical: SPACING.sm },
});
