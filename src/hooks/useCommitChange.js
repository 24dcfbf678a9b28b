import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { commitChange } from '../redux/persistence/commitChange';
import { useDialog } from './useDialog';
import { usePaywall } from './usePaywall';
import { useToast } from './useToast';

/**
 * Returns `commit(action, {message, canUndo})`, which saves a change and handles each outcome.
 * A free limit opens the Paywall and a failed write offers Retry; after a purchase or a
 * retry the same action runs again. The promise resolves to whether the change was saved.
 * The option `onSaved(undoAction)` is for a screen that has its own Undo control.
 */
export function useCommitChange() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { openPaywall } = usePaywall();
  const { showToast } = useToast();

  return useCallback(
    async function commit(action, options = {}) {
      const result = await dispatch(commitChange(action));

      switch (result.status) {
        case 'saved': {
          const undo = {
            label: t('common.undo'),
            onPress: () =>
              commit(result.undoAction, { message: t('common.undone') }),
          };
          if (options.message) {
            showToast({
              message: options.message,
              action: options.canUndo ? undo : undefined,
            });
          }
          options.onSaved?.(result.undoAction);
          return true;
        }
        case 'limitExceeded': {
          const isPremium = await openPaywall(result.limitName);
          return isPremium && commit(action, options);
        }
        case 'writeFailed': {
          const shouldRetry = await confirm({
            title: t('storage.writeFailedTitle'),
            message: t('storage.writeFailedMessage'),
            confirmLabel: t('common.retry'),
          });
          return shouldRetry && commit(action, options);
        }
        default:
          showToast({
            message: t(`storage.refused.${result.reason}`),
            tone: 'error',
          });
          return false;
      }
    },
    [confirm, dispatch, openPaywall, showToast, t],
  );
}
