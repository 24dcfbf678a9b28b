import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../utils/theme';
import { ZoomableImage } from './ZoomableImage';

/** Measures the space for the image. A new size resets the zoom and keeps the pixel. */
export function ImageStage({ image, ...imageProps }) {
  const { colors } = useTheme();
  const [{ width, height }, setViewSize] = useState({ width: 0, height: 0 });
  const layout = useMemo(
    () => ({
      imageSize: { width: image.width, height: image.height },
      viewSize: { width, height },
    }),
    [image, width, height],
  );

  return (
    <View
      testID="sampler-stage"
      onLayout={event => setViewSize(event.nativeEvent.layout)}
      style={[styles.stage, { backgroundColor: colors.surface }]}
    >
      {width > 0 && height > 0 && (
        <ZoomableImage
          key={`${width}x${height}`}
          image={image}
          layout={layout}
          {...imageProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
});
