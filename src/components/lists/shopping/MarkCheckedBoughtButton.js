import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useShoppingActions } from '../../../hooks/useShoppingActions';
import { selectShoppingItems } from '../../../redux/shoppingItemsSlice';
import { SPACING } from '../../../utils/theme';
import { Button } from '../../common/Button';

export function MarkCheckedBoughtButton() {
  const { t } = useTranslation();
  const { markBought } = useShoppingActions();
  const checkedIds = useSelector(selectShoppingItems)
    .filter(item => item.checked)
    .map(item => item.catalogId);

  if (checkedIds.length === 0) {
    return null;
  }

  return (
    <Button
      icon={PackageCheck}
      label={t('shopping.markCheckedBought', { count: checkedIds.length })}
      onPress={() => markBought(checkedIds)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: SPACING.md },
});
