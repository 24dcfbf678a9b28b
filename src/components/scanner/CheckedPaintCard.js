import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAddToShoppingList } from '../../hooks/useAddToShoppingList';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { selectOwnedPaint } from '../../redux/ownedPaintsSlice';
import { selectShoppingItems } from '../../redux/shoppingItemsSlice';
import { SPACING } from '../../utils/theme';
import { Badge } from '../common/Badge';
import { PaintRow } from '../common/PaintRow';
import { ClosestOwnedPaint } from './ClosestOwnedPaint';
import { ScanCard } from './ScanCard';

const APPEARANCE_BY_OWNERSHIP = {
  owned: { icon: CircleCheck, color: 'success' },
  out: { icon: CircleAlert, color: 'warning' },
  notOwned: { icon: CircleDashed, color: 'text' },
};

function getOwnership(ownedPaint) {
  if (!ownedPaint) {
    return 'notOwned';
  }
  return ownedPaint.quantity > 0 ? 'owned' : 'out';
}

export function CheckedPaintCard({ paint }) {
  const { t } = useTranslation();
  const { getTitle } = usePaintLabels();
  const addToShoppingList = useAddToShoppingList();
  const ownedPaint = useSelector(state => selectOwnedPaint(state, paint.id));
  const shoppingItem = useSelector(state =>
    selectShoppingItems(state).find(item => item.catalogId === paint.id),
  );

  const ownership = getOwnership(ownedPaint);
  const isMissing = ownership !== 'owned';
  const status = t(`scanner.checked.${ownership}`, {
    count: ownedPaint?.quantity,
  });
  const shoppingStatus = shoppingItem
    ? t('scanner.checked.onList', { count: shoppingItem.quantity })
    : t('scanner.checked.notOnList');

  return (
    <ScanCard
      {...APPEARANCE_BY_OWNERSHIP[ownership]}
      status={status}
      action={
        isMissing &&
        !shoppingItem && {
          label: t('paintDetail.addToList'),
          onPress: () => addToShoppingList(paint.id),
        }
      }
      announcement={t('scanner.checked.announcement', {
        paint: getTitle(paint),
        status,
        shoppingStatus,
      })}
    >
      <PaintRow paint={paint} isCompact />
      <View style={styles.shoppingStatus}>
        <Badge
          icon={ShoppingCart}
          tone={shoppingItem ? 'warning' : 'neutral'}
          label={shoppingStatus}
        />
      </View>
      {isMissing && paint.hex !== null && <ClosestOwnedPaint paint={paint} />}
    </ScanCard>
  );
}

const styles = StyleSheet.create({
  shoppingStatus: {
    flexDirection: 'row',
    padding: SPACING.md,
    paddingTop: SPACING.xs,
  },
});
