import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCommitChange } from '../../hooks/useCommitChange';
import {
  createCustomColor,
  selectCustomColors,
} from '../../redux/customColorsSlice';
import { selectIsPremium } from '../../redux/purchaseSlice';
import { validateName } from '../../utils/input/validateName';
import { FREE_LIMITS, MAX_NAME_LENGTH } from '../../utils/records/limits';
import { Dialog } from '../common/Dialog';
import { Swatch } from '../common/Swatch';
import { TextField } from '../common/TextField';

function SaveColorForm({ color, suggestedName, onSaved, onClose }) {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const isPremium = useSelector(selectIsPremium);
  const savedCount = useSelector(state => selectCustomColors(state).length);
  const [name, setName] = useState(suggestedName ?? color.hex);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const errorCode = validateName(name, MAX_NAME_LENGTH);
  const hasVisibleError =
    errorCode === 'tooLong' || (errorCode !== null && isSubmitted);

  async function saveColor() {
    setIsSubmitted(true);
    if (errorCode) {
      return;
    }
    setIsSaving(true);
    const isSaved = await commitChange(
      createCustomColor({ ...color, name: name.trim() }),
      {
        message: t('saveColor.saved'),
        canUndo: true,
      },
    );
    setIsSaving(false);
    if (isSaved) {
      onSaved?.();
      onClose();
    }
  }

  // The dialog is hidden while saving, because it would cover the Paywall or the Retry dialog.
  return (
    <Dialog
      isOpen={!isSaving}
      title={t('saveColor.title')}
      onClose={onClose}
      actions={[
        { label: t('common.save'), onPress: saveColor },
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('saveColor.name')}
        leading={<Swatch hex={color.hex} size={28} />}
        value={name}
        hint={
          !isPremium &&
          t('saveColor.usage', { savedCount, limit: FREE_LIMITS.customColors })
        }
        error={
          hasVisibleError &&
          t(`common.nameError.${errorCode}`, { max: MAX_NAME_LENGTH })
        }
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={saveColor}
      />
    </Dialog>
  );
}

/**
 * Names `color` (`{hex, components, targetHex?, deltaE?}`) and saves it as a new custom color.
 * The name starts as `suggestedName`, or else the HEX, each time the dialog opens.
 */
export function SaveColorDialog({ isOpen, ...formProps }) {
  return isOpen ? <SaveColorForm {...formProps} /> : null;
}
