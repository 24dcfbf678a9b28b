import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommitChange } from '../../../hooks/useCommitChange';
import { updateCustomColor } from '../../../redux/customColorsSlice';
import { validateName } from '../../../utils/input/validateName';
import { MAX_NAME_LENGTH } from '../../../utils/records/limits';
import { Dialog } from '../../common/Dialog';
import { TextField } from '../../common/TextField';

/** Open while mounted. */
export function RenameDialog({ color, onClose }) {
  const { t } = useTranslation();
  const commitChange = useCommitChange();
  const [name, setName] = useState(color.name);
  const [isSaving, setIsSaving] = useState(false);
  const errorCode = validateName(name, MAX_NAME_LENGTH);

  async function saveName() {
    if (errorCode) {
      return;
    }
    setIsSaving(true);
    const isSaved = await commitChange(
      updateCustomColor({ id: color.id, changes: { name: name.trim() } }),
      { message: t('customColors.renamed'), canUndo: true },
    );
    setIsSaving(false);
    if (isSaved) {
      onClose();
    }
  }

  // The dialog is hidden while saving, because it would cover the Retry dialog.
  return (
    <Dialog
      isOpen={!isSaving}
      title={t('customColors.rename')}
      onClose={onClose}
      actions={[
        {
          label: t('common.save'),
          disabled: Boolean(errorCode),
          onPress: saveName,
        },
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <TextField
        label={t('customColors.name')}
        error={
          errorCode &&
          t(`common.nameError.${errorCode}`, { max: MAX_NAME_LENGTH })
        }
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        returnKeyType="done"
        submitBehavior="submit"
        autoFocus
      />
    </Dialog>
  );
}
