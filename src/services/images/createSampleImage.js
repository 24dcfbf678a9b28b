import { createPixelReader } from '../../utils/sampler/createPixelReader';
import { limitImageSize } from '../../utils/sampler/imageSize';
import { getUprightTransform } from '../../utils/sampler/orientation';

/** Resolves to the transformed image and releases the input's bitmap. */
async function replaceImage(nativeImage, transformImage) {
  try {
    return await transformImage(nativeImage);
  } finally {
    nativeImage.dispose();
  }
}

/**
 * Converts a react-native-nitro-image `Image`, which it disposes, to an upright sample image.
 * @param {number} [orientation] An EXIF orientation that the decoder has not applied.
 * @returns {Promise<{source: object, width: number, height: number, readPixel: Function}>}
 *   `source` is for ImageView. It is left to the garbage collector, because Android
 *   crashes if a view draws a disposed bitmap.
 */
export async function createSampleImage(nativeImage, orientation) {
  const { isMirrored, clockwiseDegrees } = getUprightTransform(orientation);
  const { width, height } = limitImageSize(nativeImage);
  let source = nativeImage;

  // Resizing to the same size shares the bitmap on Android, so disposal would destroy both.
  if (width !== source.width || height !== source.height) {
    source = await replaceImage(source, image =>
      image.resizeAsync(width, height),
    );
  }
  if (isMirrored) {
    source = await replaceImage(source, image =>
      image.mirrorHorizontallyAsync(),
    );
  }
  // Also for 0 degrees: the redraw applies iOS's orientation flag to the pixels.
  source = await replaceImage(source, image =>
    image.rotateAsync(clockwiseDegrees, false),
  );

  const rawPixelData = await source.toRawPixelDataAsync();
  return {
    source,
    width: rawPixelData.width,
    height: rawPixelData.height,
    readPixel: createPixelReader(rawPixelData),
  };
}
