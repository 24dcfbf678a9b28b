import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdjustActions } from '../../hooks/useAdjustActions';
import { clampValue } from '../../utils/sampler/clampValue';

const STEPS_PER_AXIS = 40;

function AxisAdjuster({ axis, length, pixel, hex, onPixelChange }) {
  const { t } = useTranslation();
  const adjustProps = useAdjustActions(t(`sampler.position.${axis}`), delta => {
    const position = pixel[axis] + delta * Math.ceil(length / STEPS_PER_AXIS);
    onPixelChange({ ...pixel, [axis]: clampValue(position, 0, length - 1) });
  });
  const percent = Math.round((pixel[axis] / length) * 100);

  return (
    <View
      {...adjustProps}
      aria-valuetext={t('sampler.position.value', {
        percent,
        color: hex ?? t('sampler.noColor'),
      })}
      style={styles.adjuster}
    />
  );
}

/** Two invisible sliders with which a screen reader moves the crosshair. */
export function CrosshairAdjusters({ imageSize, ...adjusterProps }) {
  return (
    <>
      <AxisAdjuster axis="x" length={imageSize.width} {...adjusterProps} />
      <AxisAdjuster axis="y" length={imageSize.height} {...adjusterProps} />
    </>
  );
}

const styles = StyleSheet.create({
  adjuster: { flex: 1 },
});
