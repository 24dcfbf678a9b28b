import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { MAX_IMAGE_DIMENSION } from '../utils/sampler/imageSize';
import { createSampleImage } from './images/createSampleImage';
import { ImageView } from './images/ImageView';
import { readPendingOrientation } from './images/readPendingOrientation';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_DIMENSION,
  maxHeight: MAX_IMAGE_DIMENSION,
};

async function loadImageFile(uri) {
  const orientation = await readPendingOrientation(uri);
  return createSampleImage(await Images.loadFromFileAsync(uri), orientation);
}

/**
 * Opens the system's photo picker and decodes the selection. Never rejects.
 * @returns {Promise<{status: 'loaded', image: object} | {status: 'cancelled' | 'denied' | 'unreadable'}>}
 */
async function pickImage() {
  try {
    const response = await launchImageLibrary(PICKER_OPTIONS);
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { status: 'denied' };
    }
    const uri = response.assets?.[0]?.uri;
    return uri
      ? { status: 'loaded', image: await loadImageFile(uri) }
      : { status: 'unreadable' };
  } catch {
    return { status: 'unreadable' };
  }
}

export function createImageService() {
  return { pickImage, ImageView };
}
