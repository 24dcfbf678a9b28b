import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clampValue } from '../../utils/sampler/clampValue';

const STEPS_PER_AXIS = 40;
const AXES = [
  { axis: 'x', dimension: 'width' },
  { axis: 'y', dimension: 'height' },
];
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Two invisible sliders with which a screen reader moves the crosshair. */
export function CrosshairAdjusters({ imageSize, pixel, hex, onPixelChange }) {
  const { t } = useTranslation();

  return AXES.map(({ axis, dimension }) => {
    const length = imageSize[dimension];
    const percent = Math.round((pixel[axis] / length) * 100);

    function handleAction({ nativeEvent: { actionName } }) {
      const direction = actionName === 'increment' ? 1 : -1;
      const position =
        pixel[axis] + direction * Math.ceil(length / STEPS_PER_AXIS);
      onPixelChange({ ...pixel, [axis]: clampValue(position, 0, length - 1) });
    }

    return (
      <View
        key={axis}
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`sampler.position.${axis}`)}
        aria-valuetext={t('sampler.position.value', {
          percent,
          color: hex ?? t('sampler.noColor'),
        })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
        style={styles.adjuster}
      />
    );
  });
}

const styles = StyleSheet.create({
  adjuster: { flex: 1 },
});
