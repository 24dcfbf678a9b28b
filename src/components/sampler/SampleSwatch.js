import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getReadableTextColor } from '../../utils/color/getReadableTextColor';
import { RADIUS } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { ColorSurface } from '../common/ColorSurface';
import { ComparisonSwatch } from '../common/ComparisonSwatch';

/** The color under the crosshair or, with white balance, that color before and after. */
export function SampleSwatch({
  sample: { hex, photoHex, isCorrected },
  minHeight,
}) {
  const { t } = useTranslation();

  if (isCorrected && hex) {
    return (
      <ColorSurface hex={hex} radius={RADIUS.button}>
        <ComparisonSwatch
          left={{
            hex: photoHex,
            label: t('sampler.whiteBalance.before', { hex: photoHex }),
          }}
          right={{ hex, label: t('sampler.whiteBalance.after', { hex }) }}
          style={{ minHeight }}
        />
      </ColorSurface>
    );
  }
  return (
    <ColorSurface
      hex={hex}
      radius={RADIUS.button}
      style={[styles.swatch, { minHeight }]}
    >
      <AppText
        testID="sampler-hex"
        variant="subtitle"
        color={hex ? getReadableTextColor(hex) : 'text'}
        isTabular
        isCentered
      >
        {hex ?? t('sampler.noColor')}
      </AppText>
    </ColorSurface>
  );
}

const styles = StyleSheet.create({
  swatch: { justifyContent: 'center' },
});
