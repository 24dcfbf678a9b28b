import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import {
  calculateLoupeCenter,
  isPointInView,
  LOUPE_DIAMETER,
} from '../../utils/sampler/loupeGeometry';
import { convertPixelToPoint } from '../../utils/sampler/viewport';
import { RADIUS } from '../../utils/theme';

const CROSSHAIR_DIAMETER = 24;

/** Positions the crosshair and the loupe around `children` on the UI thread. */
export function Loupe({ viewport, crosshairPixel, viewSize, children }) {
  const crosshair = useDerivedValue(() =>
    convertPixelToPoint(crosshairPixel.get(), viewport.get()),
  );

  const crosshairStyle = useAnimatedStyle(() => {
    const { x, y } = crosshair.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const loupeStyle = useAnimatedStyle(() => {
    const { x, y } = calculateLoupeCenter(crosshair.get(), viewSize);
    return {
      opacity: isPointInView(crosshair.get(), viewSize) ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    };
  });

  return (
    <>
      <Animated.View
        testID="sampler-crosshair"
        style={[styles.crosshair, crosshairStyle]}
      >
        <View style={styles.crosshairCenter} />
      </Animated.View>
      <Animated.View testID="sampler-loupe" style={[styles.loupe, loupeStyle]}>
        <View style={styles.lens}>{children}</View>
      </Animated.View>
    </>
  );
}

function createCenteredCircle(diameter) {
  return {
    position: 'absolute',
    left: -diameter / 2,
    top: -diameter / 2,
    width: diameter,
    height: diameter,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  };
}

// White lines with a dark outline stay visible on any photo, in both themes.
const OUTLINE = '0 0 0 1px rgba(0, 0, 0, 0.55)';

const styles = StyleSheet.create({
  crosshair: {
    ...createCenteredCircle(CROSSHAIR_DIAMETER),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'white',
    boxShadow: OUTLINE,
  },
  crosshairCenter: {
    width: 3,
    height: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: 'white',
    boxShadow: OUTLINE,
  },
  loupe: {
    ...createCenteredCircle(LOUPE_DIAMETER),
    backgroundColor: 'white',
    boxShadow: '0 0 0 3px white, 0 3px 12px 3px rgba(0, 0, 0, 0.4)',
  },
  lens: { flex: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
