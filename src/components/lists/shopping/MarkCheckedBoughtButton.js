import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useShoppingActions } from '../../../hooks/useShoppingActions';
import { selectShoppingItems } from '../../../redux/shoppingItemsSlice';
import { Button } from '../../common/Button';

export function MarkCheckedBoughtButton() {
  const { t } = useTranslation();
  const { markBought } = useShoppingActions();
  const checkedIds = useSelector(selectShoppingItems)
    .filter(item => item.checked)
    .map(item => item.catalogId);

  return (
    <Button
      icon={PackageCheck}
      label={t('shopping.markCheckedBought', { count: checkedIds.length })}
      onPress={() => markBought(checkedIds)}
    />
  );
}
