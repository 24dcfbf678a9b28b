import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../../hooks/useTheme';
import { TOTAL_PERCENT } from '../../../utils/ratios/ratioLimits';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../utils/theme';

export const THUMB_SIZE = 26;

/** Draws the shared values of useSliderGesture with transforms only, so a drag needs no render or layout. */
export const SliderTrack = memo(function SliderTrack({
  gesture,
  hex,
  thumbPercent,
  trackWidth,
}) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (trackWidth.get() * thumbPercent.get()) / TOTAL_PERCENT },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="sliderTrack"
        collapsable={false}
        onLayout={({ nativeEvent }) =>
          trackWidth.set(nativeEvent.layout.width - THUMB_SIZE)
        }
        style={styles.touchArea}
      >
        <View style={[styles.track, { backgroundColor: colors.fill }]}>
          <Animated.View
            style={[
              styles.fill,
              { backgroundColor: hex ?? colors.outline },
              thumbStyle,
            ]}
          />
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.border,
              { borderColor: colors.border },
            ]}
          />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  // The fill ends under the thumb's center, and the track clips the rest of it.
  fill: {
    height: '100%',
    width: '100%',
    left: '-100%',
    marginLeft: THUMB_SIZE / 2,
  },
  border: { borderWidth: 1, borderRadius: RADIUS.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 0 0 0.5px rgba(0, 0, 0, 0.25), 0 2px 5px rgba(0, 0, 0, 0.25)',
  },
});
