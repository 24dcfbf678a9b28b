import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShoppingActions } from '../../../hooks/useShoppingActions';
import { MAX_QUANTITY } from '../../../utils/records/limits';
import { SPACING } from '../../../utils/theme';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Stepper } from '../../common/Stepper';

export function ShoppingRowControls({
  item: { catalogId, quantity },
  paintTitle,
}) {
  const { t } = useTranslation();
  const { changeQuantity, deleteItem, markBought } = useShoppingActions();

  return (
    <View style={styles.controls}>
      <IconButton
        icon={Trash}
        label={t('shopping.delete', { paint: paintTitle })}
        color="danger"
        onPress={() => deleteItem(catalogId)}
      />
      <Button
        label={t('shopping.markBought')}
        variant="secondary"
        isCompact
        onPress={() => markBought([catalogId])}
        style={styles.boughtButton}
      />
      <Stepper
        label={paintTitle}
        value={quantity}
        min={1}
        max={MAX_QUANTITY}
        onStep={delta => changeQuantity(catalogId, delta)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  boughtButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
