import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { restoreMix, selectMix } from '../redux/mixSlice';
import { useToast } from './useToast';

/** Returns `changeMix(action, message)`, whose toast offers to restore the previous mix. */
export function useUndoableMixChange() {
  const store = useStore();
  const { t } = useTranslation();
  const { showToast } = useToast();

  return useCallback(
    (action, message) => {
      const previousMix = selectMix(store.getState());
      store.dispatch(action);
      showToast({
        message,
        action: {
          label: t('common.undo'),
          onPress: () => store.dispatch(restoreMix(previousMix)),
        },
      });
    },
    [showToast, store, t],
  );
}
