import {
  openSampler,
  supplyImageFile,
  tapImage,
} from '../../browser/samplerActions';
import { drawSamplePhoto } from '../drawSamplePhoto';

function createScene(name, failures, prepare) {
  return {
    name: `sampler-${name}`,
    query: `data=sample&failure=${failures}`,
    async prepare(app) {
      await openSampler(app);
      await prepare?.(app);
    },
  };
}

const openCamera = ({ press, t }) => press(t('sampler.takePhoto'));
const openGallery = ({ press, t }) => press(t('sampler.choosePhoto'));

async function sampleWing(app) {
  const photo = await drawSamplePhoto(app.page);
  await supplyImageFile(app, app.t('sampler.choosePhoto'), photo);
  await tapImage(app, 0.72, 0.42);
}

async function pickReference(app, fractionX, fractionY) {
  await sampleWing(app);
  await app.press(app.t('sampler.whiteBalance.title'));
  await tapImage(app, fractionX, fractionY);
}

export const scenes = [
  createScene('source', ''),
  createScene('loading', 'stalledImage', openGallery),
  createScene('camera', '', openCamera),
  createScene('capture-failed', 'captureFailed', async app => {
    await openCamera(app);
    await app.press(app.t('sampler.capture.shutter'));
  }),
  createScene('photo', '', sampleWing),
  createScene('photo-reference', '', app => pickReference(app, 0.15, 0.85)),
  createScene('photo-refused', '', app => pickReference(app, 0.833, 0.402)),
  createScene('photo-corrected', '', async app => {
    await pickReference(app, 0.15, 0.85);
    await app.press(app.t('sampler.whiteBalance.apply'));
  }),
  createScene('unreadable', 'unreadableImage', openGallery),
  createScene('no-camera', 'noCamera'),
  createScene('camera-error', 'cameraError', openCamera),
  createScene('camera-denied', 'cameraDenied', openCamera),
  createScene('gallery-denied', 'galleryDenied', openGallery),
  createScene('both-denied', 'cameraDenied,galleryDenied', async app => {
    await openCamera(app);
    await openGallery(app);
  }),
];
