import { useTranslation } from 'react-i18next';
import { addShoppingItems } from '../redux/shoppingItemsSlice';
import { useCommitChange } from './useCommitChange';

/** Returns `addToShoppingList(catalogId)`, which adds one bottle and offers Undo. */
export function useAddToShoppingList() {
  const { t } = useTranslation();
  const commitChange = useCommitChange();

  return catalogId =>
    commitChange(
      addShoppingItems({ catalogIds: [catalogId], source: 'manual' }),
      { message: t('paintDetail.addedToList'), canUndo: true },
    );
}
