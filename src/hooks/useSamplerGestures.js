import { useCallback, useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { isPointOnLoupe } from '../utils/sampler/loupeGeometry';
import {
  calculateFitScale,
  centerViewport,
  convertPixelToPoint,
  convertPointToPixel,
  createFitViewport,
  panViewport,
  zoomViewport,
} from '../utils/sampler/viewport';

const MIN_DRAG_DISTANCE = 4;

function createGesture({
  layout,
  viewport,
  crosshairPixel,
  dragOffset,
  onPixelChange,
}) {
  function moveCrosshair(point) {
    'worklet';
    const pixel = convertPointToPixel(point, viewport.get(), layout);
    crosshairPixel.set(pixel);
    scheduleOnRN(onPixelChange, pixel);
  }

  // dragOffset runs from the finger to the crosshair. It is null unless the finger moves the crosshair.
  const drag = Gesture.Pan()
    .averageTouches(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x, y }) => {
      const crosshair = convertPixelToPoint(
        crosshairPixel.get(),
        viewport.get(),
      );
      if (isPointOnLoupe({ x, y }, crosshair, layout.viewSize)) {
        dragOffset.set({ x: crosshair.x - x, y: crosshair.y - y });
      } else if (viewport.get().scale <= calculateFitScale(layout)) {
        dragOffset.set({ x: 0, y: 0 });
      }
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) {
        dragOffset.set(null);
      }
      const offset = dragOffset.get();
      if (offset) {
        moveCrosshair({ x: x + offset.x, y: y + offset.y });
      } else {
        const delta = { x: changeX, y: changeY };
        viewport.set(panViewport(viewport.get(), delta, layout));
      }
    })
    .onFinalize(() => dragOffset.set(null));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const zoom = { factor: scaleChange, focalPoint: { x: focalX, y: focalY } };
    viewport.set(zoomViewport(viewport.get(), zoom, layout));
  });
  const tap = Gesture.Tap().onStart(({ x, y }) => moveCrosshair({ x, y }));

  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}

/**
 * Runs the sampler's gestures on the UI thread. A tap places the crosshair and two fingers zoom
 * and pan. One finger drags the crosshair or its loupe; elsewhere on a zoomed image it pans.
 * @param {object} layout See utils/sampler/viewport.js. It must not change while mounted.
 */
export function useSamplerGestures({ layout, pixel, onPixelChange }) {
  const viewport = useSharedValue(createFitViewport(layout));
  const crosshairPixel = useSharedValue(pixel);
  const dragOffset = useSharedValue(null);

  // During a drag, `pixel` trails crosshairPixel and must not overwrite it.
  useEffect(() => {
    scheduleOnUI(() => {
      if (dragOffset.get() === null) {
        crosshairPixel.set(pixel);
      }
    });
  }, [crosshairPixel, dragOffset, pixel]);

  const gesture = useMemo(
    () =>
      createGesture({
        layout,
        viewport,
        crosshairPixel,
        dragOffset,
        onPixelChange,
      }),
    [crosshairPixel, dragOffset, layout, onPixelChange, viewport],
  );

  const zoomToCrosshair = useCallback(
    factor => {
      const zoomedViewport = zoomViewport(
        viewport.get(),
        { factor, focalPoint: { x: 0, y: 0 } },
        layout,
      );
      viewport.set(
        centerViewport(zoomedViewport, crosshairPixel.get(), layout),
      );
    },
    [crosshairPixel, layout, viewport],
  );

  return { gesture, viewport, crosshairPixel, zoomToCrosshair };
}
