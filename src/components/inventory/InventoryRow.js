import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCatalog } from '../../hooks/useCatalog';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { selectOwnedQuantity } from '../../redux/ownedPaintsSlice';
import { MAX_QUANTITY } from '../../utils/records/limits';
import { SPACING } from '../../utils/theme';
import { Badge } from '../common/Badge';
import { CardItem } from '../common/CardItem';
import { PaintRow } from '../common/PaintRow';
import { Stepper } from '../common/Stepper';
import { SwipeToDelete } from '../common/SwipeToDelete';

// Above this text size the name needs the whole width, and the stepper moves below it.
const MAX_INLINE_FONT_SCALE = 1.3;

/** Selects its own quantity, so that a stepper tap re-renders no other row. */
export const InventoryRow = memo(function InventoryRow({
  catalogId,
  isFirst,
  isLast,
  onOpen,
  onStep,
  onDelete,
}) {
  const { t } = useTranslation();
  const paint = useCatalog().getPaint(catalogId);
  const title = usePaintLabels().getTitle(paint);
  const quantity = useSelector(state => selectOwnedQuantity(state, catalogId));
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;

  const stepper = (
    <Stepper
      label={t('inventory.quantityLabel', { paint: title })}
      value={quantity}
      min={0}
      max={MAX_QUANTITY}
      onStep={delta => onStep({ catalogId, title }, delta)}
    />
  );

  return (
    <CardItem isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete
        itemId={catalogId}
        onDelete={() => onDelete({ catalogId, title })}
      >
        {deleteActionProps => (
          <>
            <PaintRow
              paint={paint}
              subtitle={paint ? undefined : catalogId}
              // Beside the name, the badge would rewrap the row and move the stepper.
              swatchBadge={
                quantity === 0 && (
                  <Badge label={t('paint.out')} tone="warning" />
                )
              }
              onPress={() => onOpen(catalogId)}
              trailing={!isStacked && stepper}
              {...deleteActionProps}
            />
            {isStacked && <View style={styles.stepperLine}>{stepper}</View>}
          </>
        )}
      </SwipeToDelete>
    </CardItem>
  );
});

const styles = StyleSheet.create({
  stepperLine: {
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
