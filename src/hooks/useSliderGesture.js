import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_PERCENT, TOTAL_PERCENT } from '../utils/ratios/ratioLimits';
import { MIN_TOUCH_SIZE } from '../utils/theme';

// A drag must be horizontal before it is vertical, so the screen still scrolls from a slider.
const ACTIVE_OFFSET_X = [-4, 4];
const FAIL_OFFSET_Y = [-10, 10];
const THUMB_TIMING = { duration: 120 };

/**
 * Moves `thumbPercent` on the UI thread and calls `onChange(percent)` once per whole percent.
 * `trackWidth` is the thumb's range of travel, which starts `trackInset` into the gesture's view.
 * `onDragStart` and `onChange` must keep their identity during a drag.
 */
export function useSliderGesture({
  percent,
  maxPercent,
  trackInset,
  onDragStart,
  onChange,
  testId,
}) {
  const thumbPercent = useSharedValue(percent);
  const trackWidth = useSharedValue(0);
  const grabOffset = useSharedValue(0);
  // During a drag `percent` trails the thumb, and must not pull it back.
  const isDraggingRef = useRef(false);
  const percentRef = useRef(percent);

  useEffect(() => {
    percentRef.current = percent;
    if (!isDraggingRef.current) {
      thumbPercent.set(withTiming(percent, THUMB_TIMING));
    }
  }, [percent, thumbPercent]);

  const gesture = useMemo(() => {
    function startDrag() {
      isDraggingRef.current = true;
      onDragStart();
    }

    function endDrag() {
      isDraggingRef.current = false;
      // A second finger on another slider may have changed this percent.
      thumbPercent.set(withTiming(percentRef.current, THUMB_TIMING));
    }

    function getOffsetFromThumb(touchX) {
      'worklet';
      return (
        touchX -
        trackInset -
        (trackWidth.get() * thumbPercent.get()) / TOTAL_PERCENT
      );
    }

    function moveThumb(touchX) {
      'worklet';
      const touchPercent = Math.round(
        (TOTAL_PERCENT * (touchX - trackInset)) / trackWidth.get(),
      );
      const nextPercent = Math.min(
        Math.max(touchPercent, MIN_PERCENT),
        maxPercent,
      );
      if (nextPercent !== thumbPercent.get()) {
        thumbPercent.set(nextPercent);
        scheduleOnRN(onChange, nextPercent);
      }
    }

    const pan = Gesture.Pan()
      .withTestId(testId)
      .activeOffsetX(ACTIVE_OFFSET_X)
      .failOffsetY(FAIL_OFFSET_Y)
      .onBegin(({ x }) => {
        // A thumb that is grabbed off-center must not jump to the finger.
        const offset = getOffsetFromThumb(x);
        grabOffset.set(Math.abs(offset) <= MIN_TOUCH_SIZE / 2 ? offset : 0);
      })
      .onStart(() => scheduleOnRN(startDrag))
      .onUpdate(({ x }) => moveThumb(x - grabOffset.get()))
      .onEnd(() => scheduleOnRN(endDrag));
    const tap = Gesture.Tap()
      .maxDistance(FAIL_OFFSET_Y[1])
      .onStart(({ x }) => {
        if (Math.abs(getOffsetFromThumb(x)) > MIN_TOUCH_SIZE / 2) {
          moveThumb(x);
        }
      });
    return Gesture.Race(pan, tap);
  }, [
    grabOffset,
    maxPercent,
    onChange,
    onDragStart,
    testId,
    thumbPercent,
    trackInset,
    trackWidth,
  ]);

  return { gesture, thumbPercent, trackWidth };
}
