import { Platform } from 'react-native';
import { packPixels } from './rasters';

function rotateClockwise({ width, height, readPixel }) {
  return {
    width: height,
    height: width,
    readPixel: (x, y) => readPixel(y, height - 1 - x),
  };
}

/**
 * Follows react-native-nitro-image's HybridImage.kt and NativeImage.swift.
 * `raster` is what a redraw sees. `storedRaster` is what the raw export sees; on iOS the two
 * differ until a redraw applies the orientation flag.
 */
export class MockNitroImage {
  static instances = [];

  constructor(raster, { storedRaster = raster, bitmap, pixelFormat } = {}) {
    this.raster = raster;
    this.storedRaster = storedRaster;
    this.width = raster.width;
    this.height = raster.height;
    this.bitmap = bitmap ?? { isDisposed: false };
    this.pixelFormat = pixelFormat ?? (Platform.OS === 'ios' ? 'BGRA' : 'RGBA');
    MockNitroImage.instances.push(this);
  }

  assertNotDisposed() {
    if (this.bitmap.isDisposed) {
      throw new Error('Cannot use a recycled bitmap');
    }
  }

  deriveImage(raster, options) {
    this.assertNotDisposed();
    return new MockNitroImage(raster, {
      pixelFormat: this.pixelFormat,
      ...options,
    });
  }

  async resizeAsync(width, height) {
    const isSameSize = width === this.width && height === this.height;
    const readPixel = (x, y) =>
      this.raster.readPixel(
        Math.floor((x * this.width) / width),
        Math.floor((y * this.height) / height),
      );
    return this.deriveImage(
      { width, height, readPixel },
      Platform.OS === 'android' && isSameSize ? { bitmap: this.bitmap } : {},
    );
  }

  async mirrorHorizontallyAsync() {
    const readPixel = (x, y) => this.raster.readPixel(this.width - 1 - x, y);
    return this.deriveImage(
      { ...this.raster, readPixel },
      Platform.OS === 'ios' ? { storedRaster: this.storedRaster } : {},
    );
  }

  async rotateAsync(degrees, allowFastFlagRotation) {
    let raster = this.raster;
    for (let angle = 0; angle < degrees; angle += 90) {
      raster = rotateClockwise(raster);
    }
    const isFlagOnly = Platform.OS === 'ios' && allowFastFlagRotation;
    return this.deriveImage(
      raster,
      isFlagOnly ? { storedRaster: this.storedRaster } : {},
    );
  }

  async toRawPixelDataAsync() {
    this.assertNotDisposed();
    const { storedRaster, pixelFormat } = this;
    const { buffer } = packPixels(storedRaster, pixelFormat);
    return {
      buffer,
      width: storedRaster.width,
      height: storedRaster.height,
      pixelFormat,
    };
  }

  dispose() {
    this.bitmap.isDisposed = true;
  }

  static getUndisposedInstances() {
    return MockNitroImage.instances.filter(image => !image.bitmap.isDisposed);
  }
}
