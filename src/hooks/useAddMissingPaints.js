import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { selectOwnedPaintIds } from '../redux/ownedPaintsSlice';
import { addShoppingItems } from '../redux/shoppingItemsSlice';
import { useCommitChange } from './useCommitChange';
import { useToast } from './useToast';

/** Returns `addMissingPaints(components, source)`, which adds each paint not in stock to the shopping list. */
export function useAddMissingPaints() {
  const store = useStore();
  const commitChange = useCommitChange();
  const { t } = useTranslation();
  const { showToast } = useToast();

  return useCallback(
    async (components, source) => {
      const ownedPaintIds = selectOwnedPaintIds(store.getState());
      const catalogIds = components
        .map(({ catalogId }) => catalogId)
        .filter(catalogId => !ownedPaintIds.has(catalogId));
      if (catalogIds.length === 0) {
        showToast({ message: t('mix.nothingMissing'), tone: 'info' });
        return;
      }
      await commitChange(addShoppingItems({ catalogIds, source }), {
        message: t('mix.addedMissing', { count: catalogIds.length }),
        canUndo: true,
      });
    },
    [commitChange, showToast, store, t],
  );
}
