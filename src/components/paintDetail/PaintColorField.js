import Pipette from 'lucide-react-native/icons/pipette';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { usePaintPicker } from '../../hooks/usePaintPicker';
import { convertUserPaint } from '../../utils/catalog/convertUserPaint';
import { Button } from '../common/Button';
import { ColorField } from '../common/ColorField';
import { Swatch } from '../common/Swatch';

/** A HEX or RGB field with a live swatch, and a button that fills it from another paint. */
export function PaintColorField({
  ref,
  draft,
  hex,
  error,
  hasSubmitted,
  onChangeText,
}) {
  const { t } = useTranslation();
  const { pickPaint } = usePaintPicker();

  function pickSimilarPaint() {
    Keyboard.dismiss();
    pickPaint({
      title: t('userPaint.pickerTitle'),
      isColorRequired: true,
      isCreationHidden: true,
      onPick: paint => onChangeText(paint.hex),
    });
  }

  return (
    <>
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
      <Button
        label={t('userPaint.copyColor')}
        icon={Pipette}
        variant="secondary"
        isCompact
        onPress={pickSimilarPaint}
      />
    </>
  );
}
