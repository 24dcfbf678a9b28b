import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenPaintDetail } from '../../hooks/useOpenPaintDetail';
import { useOwnedPaintActions } from '../../hooks/useOwnedPaintActions';
import { TILE_GAP } from '../../utils/inventory/calculateGridLayout';
import { SPACING } from '../../utils/theme';
import { AnimatedList } from '../common/AnimatedList';
import { SectionHeader } from '../common/SectionHeader';
import { InventoryRow } from './InventoryRow';
import { PaintTile } from './PaintTile';

function GroupHeader({ groupKind, groupKey, isFirst }) {
  const { t } = useTranslation();
  const titles = {
    maker: () => groupKey || t('inventory.noMaker'),
    colorFamily: () => t(`paint.colorFamily.${groupKey}`),
    category: () => t(`paint.category.${groupKey}`),
    unknown: () => t('paint.unknownDescription'),
  };
  return (
    <SectionHeader
      title={titles[groupKind]()}
      style={isFirst ? styles.firstHeader : styles.header}
    />
  );
}

/** Shows the result of buildListItems. It scrolls to the top when `viewKey` changes. */
export function InventoryList({ items, tileSize, viewKey }) {
  const openPaintDetail = useOpenPaintDetail();
  const { stepQuantity, confirmDeletion } = useOwnedPaintActions();

  const renderRow = useCallback(
    (item, index) => {
      if (item.type === 'header') {
        return (
          <GroupHeader
            groupKind={item.groupKind}
            groupKey={item.groupKey}
            isFirst={index === 0}
          />
        );
      }
      if (item.type === 'tileRow') {
        return (
          <View style={styles.tileRow}>
            {item.catalogIds.map((catalogId, columnIndex) => (
              // Keyed by column, so that FlashList can recycle the tiles with their row.
              <PaintTile
                key={columnIndex}
                catalogId={catalogId}
                size={tileSize}
                onOpen={openPaintDetail}
                onDelete={confirmDeletion}
              />
            ))}
          </View>
        );
      }
      return (
        <InventoryRow
          catalogId={item.catalogId}
          isFirst={item.isFirst}
          isLast={item.isLast}
          onOpen={openPaintDetail}
          onStep={stepQuantity}
          onDelete={confirmDeletion}
        />
      );
    },
    [confirmDeletion, openPaintDetail, stepQuantity, tileSize],
  );

  return <AnimatedList rows={items} renderRow={renderRow} viewKey={viewKey} />;
}

const styles = StyleSheet.create({
  firstHeader: { paddingTop: 0 },
  header: { paddingTop: SPACING.lg },
  tileRow: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
