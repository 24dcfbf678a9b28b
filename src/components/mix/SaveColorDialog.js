import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCommitChange } from '../../hooks/useCommitChange';
import {
  createCustomColor,
  selectCustomColors,
} from '../../redux/customColorsSlice';
import { selectIsPremium } from '../../redux/purchaseSlice';
import { FREE_LIMITS } from '../../utils/records/limits';
import { NameDialog } from '../common/NameDialog';

/** Saves `color` (`{hex, components, targetHex?, deltaE?}`) as a new custom color. Open while mounted. */
export function SaveColorDialog({
  color,
  suggestedName = color.hex,
  onSaved,
  onClose,
}) {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const isPremium = useSelector(selectIsPremium);
  const savedCount = useSelector(state => selectCustomColors(state).length);

  async function saveColor(name) {
    const isSaved = await commitChange(createCustomColor({ ...color, name }), {
      message: t('saveColor.saved'),
      canUndo: true,
    });
    if (isSaved) {
      onSaved?.();
    }
    return isSaved;
  }

  return (
    <NameDialog
      title={t('saveColor.title')}
      hex={color.hex}
      initialName={suggestedName}
      hint={
        !isPremium &&
        t('saveColor.usage', { savedCount, limit: FREE_LIMITS.customColors })
      }
      onSave={saveColor}
      onClose={onClose}
    />
  );
}
