import { useTranslation } from 'react-i18next';
import { useNoteDraft } from '../../hooks/useNoteDraft';
import { MAX_NOTE_LENGTH } from '../../utils/records/limits';
import { TextField } from './TextField';

/** Edits `note`, and calls `onSave(text)` on blur, on unmount and when the app leaves the foreground. */
export function NoteField({ note, onSave }) {
  const { t } = useTranslation();
  const { text, isOverLimit, changeText, saveText } = useNoteDraft(
    note,
    onSave,
  );

  return (
    <TextField
      label={t('common.note')}
      placeholder={t('common.notePlaceholder')}
      error={isOverLimit && t('common.noteTooLong', { max: MAX_NOTE_LENGTH })}
      multiline
      value={text}
      onChangeText={changeText}
      onBlur={saveText}
    />
  );
}
