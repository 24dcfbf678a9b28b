import { Image } from 'react-native';

/** Resolves to a pickImage result: 100×100 pixels of one color. */
export async function openTestImage() {
  const image = {
    source: { uri: 'test-image.png' },
    width: 100,
    height: 100,
    readPixel: () => ({ r: 96, g: 112, b: 80, alpha: 255 }),
  };
  return { status: 'loaded', image };
}

function ImageView({ source, style }) {
  return <Image source={source} resizeMode="stretch" style={style} />;
}

/**
 * @param {Set<string>} [options.failures] galleryDenied, unreadableImage, stalledImage.
 * @param {() => Promise<object>} [options.openImage] Supplies the pickImage result.
 */
export function createFakeImageService({
  failures = new Set(),
  openImage = openTestImage,
} = {}) {
  async function pickImage() {
    if (failures.has('galleryDenied')) {
      return { status: 'denied' };
    }
    if (failures.has('unreadableImage')) {
      return { status: 'unreadable' };
    }
    if (failures.has('stalledImage')) {
      return new Promise(() => {});
    }
    return openImage();
  }

  return { pickImage, ImageView };
}
