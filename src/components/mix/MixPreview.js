import Droplets from 'lucide-react-native/icons/droplets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useResolvedMix } from '../../hooks/useMixSelector';
import { selectOpenedCustomColor } from '../../redux/mixSlice';
import { getReadableTextColor } from '../../utils/color/getReadableTextColor';
import { AppText } from '../common/AppText';
import { HeroSwatch } from '../common/HeroSwatch';
import { RatioBar } from '../common/RatioBar';
import { DropsSheet } from './drops/DropsSheet';

function MixSwatch({ onOpenDrops }) {
  const { t } = useTranslation();
  const { hex, components } = useResolvedMix();
  const customColor = useSelector(selectOpenedCustomColor);

  return (
    <>
      <HeroSwatch
        testID="mixSwatch"
        hex={hex}
        title={hex}
        caption={!hex && t('mix.noPreview')}
        minHeight="24%"
        action={
          hex && {
            label: t('drops.title'),
            icon: Droplets,
            onPress: onOpenDrops,
          }
        }
      >
        {hex && customColor && (
          <AppText
            variant="label"
            color={getReadableTextColor(hex)}
            numberOfLines={1}
            style={styles.name}
          >
            {customColor.name}
          </AppText>
        )}
      </HeroSwatch>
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

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
});
