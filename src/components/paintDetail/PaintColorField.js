import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { convertUserPaint } from '../../utils/catalog/convertUserPaint';
import { Swatch } from '../common/Swatch';
import { TextField } from '../common/TextField';

/** A HEX or RGB field with a live swatch. A half-typed color is no error until the field is left. */
export function PaintColorField({
  ref,
  draft,
  hex,
  error,
  hasSubmitted,
  onChangeText,
}) {
  const { t } = useTranslation();
  const [hasBlurred, setHasBlurred] = useState(false);
  const isEmpty = error === 'empty';
  const isErrorShown = error && (hasSubmitted || (hasBlurred && !isEmpty));
  const errorKey = isEmpty
    ? 'userPaint.colorRequired'
    : `color.inputError.${error}`;

  return (
    <TextField
      ref={ref}
      label={t('userPaint.color')}
      hint={t('userPaint.colorHint')}
      error={isErrorShown && t(errorKey)}
      value={draft.colorText}
      autoCapitalize="characters"
      autoCorrect={false}
      leading={
        <Swatch
          paint={hex && convertUserPaint({ ...draft, hex })}
          hex={hex}
          size={32}
        />
      }
      onChangeText={onChangeText}
      onBlur={() => setHasBlurred(true)}
    />
  );
}
