import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import {
  changeOwnedQuantity,
  deleteOwnedPaint,
  selectOwnedPaint,
} from '../redux/ownedPaintsSlice';
import {
  addShoppingItems,
  selectShoppingItems,
} from '../redux/shoppingItemsSlice';
import { useCommitChange } from './useCommitChange';
import { useDialog } from './useDialog';
import { useToast } from './useToast';

/** Returns the actions of a row in My Paints. `title` names the paint in messages. */
export function useOwnedPaintActions() {
  const { t } = useTranslation();
  const store = useStore();
  const commitChange = useCommitChange();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  return useMemo(() => {
    function offerShoppingList(catalogId, title) {
      const addToList = () =>
        commitChange(
          addShoppingItems({ catalogIds: [catalogId], source: 'manual' }),
          {
            message: t('inventory.addedToList', { paint: title }),
            canUndo: true,
          },
        );
      showToast({
        message: t('inventory.ranOut', { paint: title }),
        tone: 'info',
        action: { label: t('inventory.addToList'), onPress: addToList },
      });
    }

    async function stepQuantity({ catalogId, title }, delta) {
      const isSaved = await commitChange(
        changeOwnedQuantity({ catalogId, delta }),
      );
      const state = store.getState();
      const isOut = selectOwnedPaint(state, catalogId)?.quantity === 0;
      if (
        isSaved &&
        isOut &&
        !selectShoppingItems(state).some(item => item.catalogId === catalogId)
      ) {
        offerShoppingList(catalogId, title);
      }
    }

    async function confirmDeletion({ catalogId, title }) {
      const isConfirmed = await confirm({
        title: t('inventory.deleteTitle', { paint: title }),
        message: t('inventory.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await commitChange(deleteOwnedPaint(catalogId), {
          message: t('inventory.deleted', { paint: title }),
          canUndo: true,
        });
      }
    }

    return { stepQuantity, confirmDeletion };
  }, [commitChange, confirm, showToast, store, t]);
}
