import Blend from 'lucide-react-native/icons/blend';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAddToShoppingList } from '../../hooks/useAddToShoppingList';
import { useOpenInMix } from '../../hooks/useOpenInMix';
import { selectShoppingItems } from '../../redux/shoppingItemsSlice';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

export function PaintActions({ paint }) {
  const { t } = useTranslation();
  const addToShoppingList = useAddToShoppingList();
  const { openPaint } = useOpenInMix();
  const shoppingItem = useSelector(state =>
    selectShoppingItems(state).find(({ catalogId }) => catalogId === paint.id),
  );

  const isSolventMissing = paint.isUserPaint && paint.solvent === null;
  const notices = [
    shoppingItem && t('paintDetail.onList', { count: shoppingItem.quantity }),
    !paint.mixable &&
      (isSolventMissing
        ? t('paintDetail.needsSolvent')
        : t('paintDetail.notMixable')),
  ].filter(Boolean);

  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        {paint.mixable && (
          <Button
            label={t('common.openInMix')}
            icon={Blend}
            onPress={() => openPaint(paint.id)}
            style={styles.button}
          />
        )}
        <Button
          label={t('paintDetail.addToList')}
          icon={ShoppingCart}
          variant="secondary"
          onPress={() => addToShoppingList(paint.id)}
          style={styles.button}
        />
      </View>
      {notices.map(notice => (
        <AppText
          key={notice}
          variant="caption"
          color="textSecondary"
          isCentered
        >
          {notice}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
