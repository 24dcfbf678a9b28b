const PIXEL_FORMAT_PATTERN = /^[AX]?(RGB|BGR)[AX]?$/;
const OPAQUE_ALPHA = 255;

function removePremultiplication(byte, alpha) {
  return alpha === 0 ? 0 : Math.min(255, Math.round((byte * 255) / alpha));
}

/**
 * Wraps a decoder's tightly packed buffer, whose alpha is premultiplied.
 * @param {{buffer: ArrayBuffer, width: number, height: number, pixelFormat: string}} rawPixelData
 *   pixelFormat names the bytes of one pixel in memory order, such as BGRA. X is padding.
 * @returns {(x: number, y: number) => {r: number, g: number, b: number, alpha: number}}
 *   A function that returns one pixel, with straight alpha and channels from 0 to 255.
 */
export function createPixelReader({ buffer, width, height, pixelFormat }) {
  if (!PIXEL_FORMAT_PATTERN.test(pixelFormat)) {
    throw new Error(`Unsupported pixelFormat: ${pixelFormat}`);
  }
  const bytesPerPixel = pixelFormat.length;
  const expectedByteLength = width * height * bytesPerPixel;
  if (buffer.byteLength !== expectedByteLength) {
    throw new Error(
      `buffer has ${buffer.byteLength} bytes, expected ${expectedByteLength} for ${width}x${height} ${pixelFormat}`,
    );
  }

  const bytes = new Uint8Array(buffer);
  const [redOffset, greenOffset, blueOffset, alphaOffset] = [...'RGBA'].map(
    channel => pixelFormat.indexOf(channel),
  );

  return function readPixel(x, y) {
    const index = (y * width + x) * bytesPerPixel;
    const alpha = alphaOffset < 0 ? OPAQUE_ALPHA : bytes[index + alphaOffset];
    return {
      r: removePremultiplication(bytes[index + redOffset], alpha),
      g: removePremultiplication(bytes[index + greenOffset], alpha),
      b: removePremultiplication(bytes[index + blueOffset], alpha),
      alpha,
    };
  };
}
