import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateName } from '../../utils/input/validateName';
import { MAX_NAME_LENGTH } from '../../utils/records/limits';
import { Dialog } from './Dialog';
import { Swatch } from './Swatch';
import { TextField } from './TextField';

/**
 * Names the color `hex`. It is open while mounted, and closes once `await onSave(name)` is true;
 * otherwise it returns with the typed name.
 */
export function NameDialog({ title, hex, initialName, hint, onSave, onClose }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [name, setName] = useState(initialName);
  const [isSaving, setIsSaving] = useState(false);
  const errorCode = validateName(name, MAX_NAME_LENGTH);

  async function saveName() {
    if (errorCode) {
      return;
    }
    setIsSaving(true);
    if (await onSave(name.trim())) {
      onClose();
    } else {
      setIsSaving(false);
    }
  }

  // The dialog is hidden while saving, because it would cover the Paywall or the Retry dialog.
  return (
    <Dialog
      inputRef={inputRef}
      isOpen={!isSaving}
      title={title}
      onClose={onClose}
      actions={[
        {
          label: t('common.save'),
          disabled: errorCode !== null,
          onPress: saveName,
        },
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <TextField
        ref={inputRef}
        selectTextOnFocus
        label={t('saveColor.name')}
        leading={<Swatch hex={hex} size={28} />}
        value={name}
        hint={hint}
        error={
          errorCode &&
          t(`common.nameError.${errorCode}`, { max: MAX_NAME_LENGTH })
        }
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
}
