import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { addOwnedPaints, selectOwnedPaints } from '../redux/ownedPaintsSlice';
import { selectIsPremium } from '../redux/purchaseSlice';
import { exceedsFreeLimit } from '../utils/records/limits';
import { useCommitChange } from './useCommitChange';
import { usePaintPicker } from './usePaintPicker';
import { usePaywall } from './usePaywall';

/** Returns a function that opens the multi-select picker. At the free limit the Paywall opens first. */
export function useAddOwnedPaints() {
  const { t } = useTranslation();
  const store = useStore();
  const commitChange = useCommitChange();
  const { pickPaints } = usePaintPicker();
  const { openPaywall } = usePaywall();

  return async function pickAndAddPaints(initialQuery) {
    const state = store.getState();
    const isAtLimit = exceedsFreeLimit(
      'ownedPaints',
      selectOwnedPaints(state).length + 1,
      selectIsPremium(state),
    );
    if (isAtLimit && !(await openPaywall('ownedPaints'))) {
      return;
    }
    pickPaints({
      title: t('inventory.add'),
      initialQuery,
      onConfirm: catalogIds =>
        commitChange(addOwnedPaints(catalogIds), {
          message: t('inventory.added', { count: catalogIds.length }),
          canUndo: true,
        }),
    });
  };
}
