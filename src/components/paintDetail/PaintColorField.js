import { useTranslation } from 'react-i18next';
import { convertUserPaint } from '../../utils/catalog/convertUserPaint';
import { ColorField } from '../common/ColorField';
import { Swatch } from '../common/Swatch';

/** A HEX or RGB field with a live swatch.  */
export function PaintColorField({
  ref,
  draft,
  hex,
  error,
  hasSubmitted,
  onChangeText,
}) {
  const { t } = useTranslation();

  return (
    <ColorField
      ref={ref}
      label={t('userPaint.color')}
      hint={t('userPaint.colorHint')}
      error={hasSubmitted && error && t('userPaint.colorRequired')}
      value={draft.colorText}

      leading={
        <Swatch
          paint={hex && convertUserPaint({ ...draft, hex })}
          hex={hex}
          size={32}
        />
      }
      onChangeText={onChangeText}
    />
  );
}
