import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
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
    <Animated.View entering={FadeIn} style={styles.controls}>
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  boughtButton: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
