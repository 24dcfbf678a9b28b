import { useTranslation } from 'react-i18next';
import { markItemsBought } from '../redux/sharedActions';
import {
  addShoppingItems,
  changeShoppingQuantity,
  deleteShoppingItem,
  setShoppingItemChecked,
} from '../redux/shoppingItemsSlice';
import { useCommitChange } from './useCommitChange';
import { usePaintPicker } from './usePaintPicker';

export function useShoppingActions() {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const { pickPaints } = usePaintPicker();

  const commitWithUndo = (action, message) =>
    commitChange(action, { message, canUndo: true });

  return {
    pickItems: () =>
      pickPaints({
        title: t('shopping.pickerTitle'),
        limitName: 'shoppingItems',
        onConfirm: catalogIds =>
          commitWithUndo(
            addShoppingItems({ catalogIds, source: 'manual' }),
            t('shopping.added', { count: catalogIds.length }),
          ),
      }),
    setChecked: (catalogId, checked) =>
      commitChange(setShoppingItemChecked({ catalogId, checked })),
    changeQuantity: (catalogId, delta) =>
      commitChange(changeShoppingQuantity({ catalogId, delta })),
    deleteItem: catalogId =>
      commitWithUndo(deleteShoppingItem(catalogId), t('shopping.deleted')),
    markBought: catalogIds =>
      commitWithUndo(
        markItemsBought(catalogIds),
        t('shopping.bought', { count: catalogIds.length }),
      ),
  };
}
