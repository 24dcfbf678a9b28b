import { createPixelReader } from '../../src/utils/sampler/createPixelReader';
import { limitImageSize } from '../../src/utils/sampler/imageSize';
import { chooseBrowserFile } from './chooseBrowserFile';

/** A canvas returns straight alpha, while the phones' decoders premultiply it. */
function premultiplyAlpha(rgbaBytes) {
  return rgbaBytes.map((byte, index) =>
    index % 4 === 3 ? byte : (byte * rgbaBytes[index - (index % 4) + 3]) / 255,
  );
}

async function decodeImageFile(file) {
  const bitmap = await createImageBitmap(file);
  const { width, height } = limitImageSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.drawImage(bitmap, 0, 0, width, height);
  const { buffer } = premultiplyAlpha(
    context.getImageData(0, 0, width, height).data,
  );
  return {
    source: { uri: URL.createObjectURL(await canvas.convertToBlob()) },
    width,
    height,
    readPixel: createPixelReader({
      buffer,
      width,
      height,
      pixelFormat: 'RGBA',
    }),
  };
}

/** Opens the browser's file chooser and resolves to a pickImage result. */
export async function openBrowserImage() {
  const file = await chooseBrowserFile('image/*');
  if (!file) {
    return { status: 'cancelled' };
  }
  try {
    return { status: 'loaded', image: await decodeImageFile(file) };
  } catch {
    return { status: 'unreadable' };
  }
}
