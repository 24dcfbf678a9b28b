import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isIncompleteColorInput,
  parseColorInput,
} from '../../utils/color/parseColorInput';
import { TextField } from './TextField';

/** A field for a HEX or RGB color. Text that could still become valid shows its error only after editing ends. */
export function ColorField({ value, error, ...fieldProps }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const errorCode =
    isEditing && isIncompleteColorInput(value)
      ? null
      : parseColorInput(value).error;

  return (
    <TextField
      placeholder={t('color.inputPlaceholder')}
      value={value}
      error={errorCode ? t(`color.inputError.${errorCode}`) : error}
      autoCapitalize="characters"
      autoCorrect={false}
      keyboardType="ascii-capable"
      onFocus={() => setIsEditing(true)}
      onBlur={() => setIsEditing(false)}
      {...fieldProps}
    />
  );
}
