import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCatalog } from '../../../hooks/useCatalog';
import { useOpenPaintDetail } from '../../../hooks/useOpenPaintDetail';
import { usePaintLabels } from '../../../hooks/usePaintLabels';
import { useServices } from '../../../hooks/useServices';
import { useShoppingActions } from '../../../hooks/useShoppingActions';
import { selectOwnedPaintIds } from '../../../redux/ownedPaintsSlice';
import { selectShoppingItems } from '../../../redux/shoppingItemsSlice';
import { MIN_TOUCH_SIZE, SPACING } from '../../../utils/theme';
import { CheckMark } from '../../common/CheckMark';
import { PaintRow } from '../../common/PaintRow';
import { SwipeToDelete } from '../../common/SwipeToDelete';
import { Touchable } from '../../common/Touchable';
import { QuantityToggle } from './QuantityToggle';
import { ShoppingRowControls } from './ShoppingRowControls';

function BasketCheckbox({ paintTitle, isChecked, onChange }) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function handlePress() {
    haptics.triggerStep();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t('shopping.inBasket', { paint: paintTitle })}
      aria-checked={isChecked}
      onPress={handlePress}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

/** Calls `onExpand` with this item's id to show its controls, and with null to hide them. */
export function ShoppingRow({ catalogId, expandedItemId, onExpand }) {
  const { t } = useTranslation();
  const item = useSelector(state =>
    selectShoppingItems(state).find(
      candidate => candidate.catalogId === catalogId,
    ),
  );
  const isOwned = useSelector(state =>
    selectOwnedPaintIds(state).has(catalogId),
  );
  const paint = useCatalog().getPaint(catalogId);
  const paintTitle = usePaintLabels().getTitle(paint);
  const openPaintDetail = useOpenPaintDetail();
  const { setChecked, deleteItem } = useShoppingActions();

  // The virtualized list can keep a row mounted for one render after its item is removed.
  if (!item) {
    return null;
  }
  const isExpanded = item.id === expandedItemId;
  const sourceStatus = item.source !== 'manual' && {
    label: t(`shopping.source.${item.source}`),
    color: 'text',
  };

  return (
    <SwipeToDelete itemId={item.id} onDelete={() => deleteItem(catalogId)}>
      {deleteActionProps => (
        <View style={styles.row}>
          <PaintRow
            isCompact
            paint={paint}
            isOwned={isOwned}
            status={!isOwned && sourceStatus}
            leading={
              <BasketCheckbox
                paintTitle={paintTitle}
                isChecked={item.checked}
                onChange={isChecked => setChecked(catalogId, isChecked)}
              />
            }
            trailing={
              <QuantityToggle
                paintTitle={paintTitle}
                quantity={item.quantity}
                isExpanded={isExpanded}
                onPress={() => onExpand(isExpanded ? null : item.id)}
              />
            }
            onPress={paint && (() => openPaintDetail(catalogId))}
            {...deleteActionProps}
          />
          {isExpanded && (
            <ShoppingRowControls item={item} paintTitle={paintTitle} />
          )}
        </View>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  // The negative margins extend the touch target over the row's padding and gap.
  checkbox: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    marginHorizontal: -SPACING.sm,
  },
});
