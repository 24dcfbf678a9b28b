import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useShareAsText } from '../../../hooks/useShareAsText';
import { useShoppingActions } from '../../../hooks/useShoppingActions';
import { selectShoppingItems } from '../../../redux/shoppingItemsSlice';
import { IconButton } from '../../common/IconButton';

export function ShoppingHeaderActions() {
  const { t } = useTranslation();
  const items = useSelector(selectShoppingItems);
  const { pickItems } = useShoppingActions();
  const { shareShoppingList } = useShareAsText();

  return (
    <>
      {items.length > 0 && (
        <IconButton
          icon={Share}
          label={t('shopping.share')}
          onPress={() => shareShoppingList(items)}
        />
      )}
      <IconButton
        icon={Plus}
        label={t('shopping.pickerTitle')}
        variant="primary"
        onPress={pickItems}
      />
    </>
  );
}
