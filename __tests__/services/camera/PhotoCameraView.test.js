import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { PhotoCameraView } from '../../../src/services/camera/PhotoCameraView';
import { MockNitroImage } from '../../support/images/MockNitroImage';
import {
  createQuadrantRaster,
  createStoredRaster,
  EXIF_ORIENTATIONS,
  QUADRANT_HEXES,
} from '../../support/images/rasters';
import { sampleQuadrants } from '../../support/images/sampleQuadrants';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
  usePhotoOutput: jest.fn(),
}));

/** HybridPhoto.kt rotates the pixels; HybridPhoto.swift only sets the orientation flag. */
function createPhoto({
  raster = createQuadrantRaster(24, 32),
  orientation = 6,
} = {}) {
  const storedRaster =
    Platform.OS === 'ios' ? createStoredRaster(raster, orientation) : raster;
  return {
    toImageAsync: jest.fn(
      async () => new MockNitroImage(raster, { storedRaster }),
    ),
    dispose: jest.fn(),
  };
}

function renderView(capturePhoto, props) {
  const ref = createRef();
  usePhotoOutput.mockReturnValue({ capturePhoto });
  render(<PhotoCameraView ref={ref} device={{}} isActive {...props} />);
  return ref.current;
}

test.each(EXIF_ORIENTATIONS)(
  'captures an upright image in orientation %i',
  async orientation => {
    const view = renderView(async () => createPhoto({ orientation }));

    const { image } = await view.capturePhoto();

    expect(sampleQuadrants(image)).toEqual(QUADRANT_HEXES);
  },
);

test('scales the photo down to 1600 pixels', async () => {
  const raster = createQuadrantRaster(12, 1920);
  const view = renderView(async () => createPhoto({ raster }));

  const { image } = await view.capturePhoto();

  expect(image).toMatchObject({ width: 10, height: 1600 });
});

test('disposes the photo', async () => {
  const photo = createPhoto();

  await renderView(async () => photo).capturePhoto();

  expect(photo.dispose).toHaveBeenCalledTimes(1);
});

test('disposes the photo when its conversion fails', async () => {
  const photo = createPhoto();
  photo.toImageAsync.mockRejectedValue(new Error('Failed to get Image data!'));

  await renderView(async () => photo).capturePhoto();

  expect(photo.dispose).toHaveBeenCalledTimes(1);
});

test('reports a failed capture', async () => {
  const view = renderView(() => Promise.reject(new Error('Camera is closed.')));

  expect(await view.capturePhoto()).toEqual({ status: 'captureFailed' });
});

test('stops the session when inactive', () => {
  renderView(jest.fn(), { isActive: false });

  expect(screen.UNSAFE_getByType(Camera).props.isActive).toBe(false);
});
