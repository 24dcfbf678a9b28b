import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useMixGetter, useMixSelector } from '../../hooks/useMixSelector';
import { useOpenResults } from '../../hooks/useOpenResults';
import { getMixAppearance } from '../../utils/ratios/resolveMix';
import { Button } from '../common/Button';

export function MakeWithMyPaintsButton() {
  const { t } = useTranslation();
  const getMix = useMixGetter();
  const openResults = useOpenResults();
  const hasColor = useMixSelector(({ hex }) => hex !== null);

  function searchOwnedPaints() {
    const mix = getMix();
    openResults(
      { hex: mix.hex, isMetallic: getMixAppearance(mix) === 'metallic' },
      { isOwnedOnly: true },
    );
  }

  return (
    <Button
      variant="secondary"
      icon={PaintBucket}
      label={t('common.makeWithMyPaints')}
      disabled={!hasColor}
      // Blurring a percent field applies the number typed in it.
      onPressIn={Keyboard.dismiss}

      onPress={searchOwnedPaints}
    />
  );
}
