import { useTranslation } from 'react-i18next';
import { deleteCustomColor } from '../redux/customColorsSlice';
import { useCommitChange } from './useCommitChange';

/** Returns `deleteColor(customColorId)`, which offers Undo. */
export function useDeleteCustomColor() {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  return customColorId =>
    commitChange(deleteCustomColor(customColorId), {
      message: t('customColors.deleted'),
      canUndo: true,
    });
}
