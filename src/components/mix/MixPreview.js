import Droplets from 'lucide-react-native/icons/droplets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { useResolvedMix } from '../../hooks/useMixSelector';
import { selectOpenedCustomColor } from '../../redux/mixSlice';
import { HeroSwatch } from '../common/HeroSwatch';
import { RatioBar } from '../common/RatioBar';
import { DropsSheet } from './drops/DropsSheet';

const WINDOW_HEIGHT_RATIO = 0.2;

function MixSwatch({ onOpenDrops }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { hex, components } = useResolvedMix();
  const customColor = useSelector(selectOpenedCustomColor);

  return (
    <>
      <HeroSwatch
        testID="mixSwatch"
        hex={hex}
        title={hex}
        caption={hex ? customColor?.name : t('mix.noPreview')}
        minHeight={Math.round(height * WINDOW_HEIGHT_RATIO)}
        action={
          hex && {
            label: t('drops.title'),
            icon: Droplets,
            onPress: onOpenDrops,
          }
        }
      />
      <RatioBar segments={components} />
    </>
  );
}

export function MixPreview() {
  const [isDropsOpen, setIsDropsOpen] = useState(false);

  return (
    <>
      <MixSwatch onOpenDrops={() => setIsDropsOpen(true)} />
      <DropsSheet isOpen={isDropsOpen} onClose={() => setIsDropsOpen(false)} />
    </>
  );
}
