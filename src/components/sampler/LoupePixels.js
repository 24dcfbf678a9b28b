import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  LOUPE_CELL_SIZE,
  LOUPE_DIAMETER,
  LOUPE_PIXEL_COUNT,
} from '../../utils/sampler/loupeGeometry';
import { readPixelArea, SAMPLE_SIZE } from '../../utils/sampler/sampleColor';

const SAMPLE_AREA_SIZE = SAMPLE_SIZE * LOUPE_CELL_SIZE;
const SAMPLE_AREA_OFFSET = (LOUPE_DIAMETER - SAMPLE_AREA_SIZE) / 2;

// Each cell extends one point under the next, or seams show at fractional positions.
const CELL_STYLES = Array.from(
  { length: LOUPE_PIXEL_COUNT ** 2 },
  (_, index) => ({
    position: 'absolute',
    left: (index % LOUPE_PIXEL_COUNT) * LOUPE_CELL_SIZE,
    top: Math.floor(index / LOUPE_PIXEL_COUNT) * LOUPE_CELL_SIZE,
    width: LOUPE_CELL_SIZE + 1,
    height: LOUPE_CELL_SIZE + 1,
  }),
);

/** The pixels around the crosshair, magnified, with the averaged area outlined. */
export const LoupePixels = memo(function LoupePixels({ image, x, y }) {
  return (
    <>
      {readPixelArea(image, { x, y }, LOUPE_PIXEL_COUNT).map(
        ({ r, g, b, alpha }, index) => (
          <View
            key={index}
            style={[
              CELL_STYLES[index],
              { backgroundColor: `rgba(${r},${g},${b},${alpha / 255})` },
            ]}
          />
        ),
      )}
      <View style={styles.sampleArea} />
    </>
  );
});

const styles = StyleSheet.create({
  sampleArea: {
    position: 'absolute',
    left: SAMPLE_AREA_OFFSET,
    top: SAMPLE_AREA_OFFSET,
    width: SAMPLE_AREA_SIZE,
    height: SAMPLE_AREA_SIZE,
    boxShadow: '0 0 0 2px white, 0 0 0 3px rgba(0, 0, 0, 0.55)',
  },
});
