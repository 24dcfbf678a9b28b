import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAdjustActions } from '../../../hooks/useAdjustActions';
import { useServices } from '../../../hooks/useServices';
import { useSliderGesture } from '../../../hooks/useSliderGesture';
import {
  dragPercent,
  resetAdjustment,
  selectMaxPercent,
  selectPercent,
  stepPercent,
} from '../../../redux/mixSlice';
import { MIN_PERCENT } from '../../../utils/ratios/ratioLimits';
import { SliderTrack, THUMB_SIZE } from './SliderTrack';

export function RatioSlider({ catalogId, title, hex }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const percent = useSelector(state => selectPercent(state, catalogId));
  const maxPercent = useSelector(state => selectMaxPercent(state, catalogId));
  const onDragStart = useCallback(
    () => dispatch(resetAdjustment()),
    [dispatch],
  );
  const onChange = useCallback(
    nextPercent => {
      haptics.triggerStep();
      dispatch(dragPercent({ catalogId, percent: nextPercent }));
    },
    [catalogId, dispatch, haptics],
  );
  const adjustProps = useAdjustActions(
    t('mix.ratioOf', { paint: title }),
    delta => dispatch(stepPercent({ catalogId, delta })),
  );
  const testId = `slider:${catalogId}`;
  const { gesture, thumbPercent, trackWidth } = useSliderGesture({
    percent,
    maxPercent,
    trackInset: THUMB_SIZE / 2,
    onDragStart,
    onChange,
    testId,
  });

  return (
    <View
      testID={testId}
      {...adjustProps}
      aria-valuemin={MIN_PERCENT}
      aria-valuemax={maxPercent}
      aria-valuenow={percent}
      aria-valuetext={t('common.percent', { percent })}

      style={styles.slider}
    >
      <SliderTrack
        gesture={gesture}
        hex={hex}
        thumbPercent={thumbPercent}
        trackWidth={trackWidth}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
});
