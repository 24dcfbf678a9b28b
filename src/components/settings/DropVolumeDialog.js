import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseNumberInput } from '../../utils/input/parseNumberInput';
import { MAX_DROP_ML, MIN_DROP_ML } from '../../utils/records/limits';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

const RANGE = { min: MIN_DROP_ML, max: MAX_DROP_ML };

export function DropVolumeDialog({ dropMl, onSave, onClose }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [text, setText] = useState(String(dropMl));
  const { value, isInvalid } = parseNumberInput(text, {
    ...RANGE,
    isInteger: false,
  });

  function saveValue() {
    if (value !== null) {
      onClose();
      onSave(value);
    }
  }

  return (
    <Dialog
      inputRef={inputRef}
      isOpen
      title={t('settings.dropVolume')}
      message={t('settings.dropVolumeHelp')}
      onClose={onClose}
      actions={[
        {
          label: t('common.save'),
          disabled: value === null,
          onPress: saveValue,
        },
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <TextField
        ref={inputRef}
        selectTextOnFocus
        inputMode="decimal"
        label={t('settings.dropVolumeField')}
        hint={t('settings.dropVolumeHint', RANGE)}
        error={isInvalid ? t('settings.dropVolumeError', RANGE) : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveValue}
      />
    </Dialog>
  );
}
