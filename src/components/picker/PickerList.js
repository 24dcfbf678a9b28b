import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useOpenPaintDetail } from '../../hooks/useOpenPaintDetail';
import { selectOwnedPaintIds } from '../../redux/ownedPaintsSlice';
import { SPACING } from '../../utils/theme';
import { Button } from '../common/Button';
import { VirtualList } from '../common/VirtualList';
import { PickerRow } from './PickerRow';

const getPaintId = paint => paint.id;

/** The virtualized results. It scrolls to the top whenever `viewKey` changes. */
export function PickerList({
  paints,
  viewKey,
  header,
  selectedIds,
  excludedIds,
  onPressPaint,
  onCreatePaint,
}) {
  const { t } = useTranslation();

  const openPaintDetail = useOpenPaintDetail();
  const ownedPaintIds = useSelector(selectOwnedPaintIds);
  const excludedIdSet = useMemo(() => new Set(excludedIds), [excludedIds]);

  return (
    <VirtualList
      viewKey={viewKey}
      data={paints}
      keyExtractor={getPaintId}

      ListHeaderComponent={header}
      ListFooterComponent={
        onCreatePaint && (
          <Button
            label={t('picker.createPaint')}
            icon={Plus}
            variant="plain"
            onPress={onCreatePaint}
            style={styles.createButton}
          />
        )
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
