import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSamplerGestures } from '../../hooks/useSamplerGestures';
import { useServices } from '../../hooks/useServices';
import { CrosshairAdjusters } from './CrosshairAdjusters';
import { Loupe } from './Loupe';
import { LoupePixels } from './LoupePixels';
import { ZoomButtons } from './ZoomButtons';

export function ZoomableImage({ image, layout, pixel, hex, onPixelChange }) {
  const { ImageView } = useServices().images;
  const { gesture, viewport, crosshairPixel, zoomToCrosshair } =
    useSamplerGestures({ layout, pixel, onPixelChange });

  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            aria-hidden
            style={[styles.image, layout.imageSize, imageStyle]}
          >
            <ImageView source={image.source} style={layout.imageSize} />
          </Animated.View>
          <Loupe
            viewport={viewport}
            crosshairPixel={crosshairPixel}
            viewSize={layout.viewSize}
          >
            <LoupePixels image={image} x={pixel.x} y={pixel.y} />
          </Loupe>
          <CrosshairAdjusters
            imageSize={layout.imageSize}
            pixel={pixel}
            hex={hex}
            onPixelChange={onPixelChange}
          />
        </View>
      </GestureDetector>
      <ZoomButtons onZoom={zoomToCrosshair} />
    </>
  );
}

const styles = StyleSheet.create({
  // One point per pixel before the transform, so layout rounding is never magnified.
  image: {
    position: 'absolute',
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
});
