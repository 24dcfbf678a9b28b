import { read } from '@dr.pogodin/react-native-fs';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images, NitroImage } from 'react-native-nitro-image';
import { createImageService } from '../../src/services/createImageService';
import { encodeJpeg, encodePng } from '../support/images/imageFiles';
import { MockNitroImage } from '../support/images/MockNitroImage';
import {
  createQuadrantRaster,
  createStoredRaster,
  EXIF_ORIENTATIONS,
  QUADRANT_HEXES,
} from '../support/images/rasters';
import { sampleQuadrants } from '../support/images/sampleQuadrants';

jest.mock('@dr.pogodin/react-native-fs', () => ({ read: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
  NitroImage: () => null,
}));

const images = createImageService();

/** Makes the picker return a file, which decodes with EXIF on iOS and without it on Android. */
function mockPickedFile({
  raster = createQuadrantRaster(48, 32),
  encodeFile = encodeJpeg,
  orientation,
  pixelFormat,
} = {}) {
  const file = encodeFile(raster, orientation);
  const storedRaster = createStoredRaster(raster, orientation ?? 1);
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/photo' }],
  });
  read.mockImplementation(async (path, length, position, encoding) =>
    file.subarray(position, position + length).toString(encoding),
  );
  Images.loadFromFileAsync.mockImplementation(
    async () =>
      new MockNitroImage(Platform.OS === 'ios' ? raster : storedRaster, {
        storedRaster,
        pixelFormat,
      }),
  );
}

beforeEach(() => {
  MockNitroImage.instances = [];
});

describe.each([
  ['JPEG', encodeJpeg],
  ['PNG', encodePng],
])('%s file', (_, encodeFile) => {
  test.each([undefined, ...EXIF_ORIENTATIONS])(
    'is upright with EXIF orientation %s',
    async orientation => {
      mockPickedFile({ encodeFile, orientation });

      const { image } = await images.pickImage();

      expect(image).toMatchObject({ width: 48, height: 32 });
      expect(sampleQuadrants(image)).toEqual(QUADRANT_HEXES);
    },
  );
});

test('reads the orientation of a JPEG that is longer than the header read', async () => {
  mockPickedFile({
    orientation: 6,
    encodeFile(raster, orientation) {
      const file = encodeJpeg(raster, orientation);
      const scanPadding = Buffer.alloc(1_000_000, 0x55);
      return Buffer.concat([
        file.subarray(0, -2),
        scanPadding,
        file.subarray(-2),
      ]);
    },
  });

  const { image } = await images.pickImage();

  expect(sampleQuadrants(image)).toEqual(QUADRANT_HEXES);
});

test('loads a format that has no EXIF', async () => {
  mockPickedFile({ encodeFile: () => Buffer.from('GIF89a') });

  const { image } = await images.pickImage();

  expect(sampleQuadrants(image)).toEqual(QUADRANT_HEXES);
});

test.each(['RGBA', 'BGRA', 'ARGB', 'ABGR'])(
  'reads %s pixels',
  async pixelFormat => {
    mockPickedFile({ pixelFormat });

    const { image } = await images.pickImage();

    expect(sampleQuadrants(image)).toEqual(QUADRANT_HEXES);
  },
);

test('asks the picker for a photo of at most 1600 pixels', async () => {
  mockPickedFile();

  await images.pickImage();

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('scales down an image that the picker did not resize', async () => {
  mockPickedFile({ raster: createQuadrantRaster(3200, 16), orientation: 6 });

  const { image } = await images.pickImage();

  expect(image).toMatchObject({ width: 1600, height: 8 });
});

test('disposes every native image except the displayed one', async () => {
  mockPickedFile({ raster: createQuadrantRaster(3200, 16), orientation: 5 });

  const { image } = await images.pickImage();

  expect(MockNitroImage.getUndisposedInstances()).toEqual([image.source]);
});

test('displays the native image that supplied the pixels', async () => {
  mockPickedFile({ orientation: 6 });
  const { image } = await images.pickImage();

  render(<images.ImageView source={image.source} />);

  const displayedImage = screen.UNSAFE_getByType(NitroImage).props.image;
  expect(sampleQuadrants(displayedImage.raster)).toEqual(QUADRANT_HEXES);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [
    { errorCode: 'others', errorMessage: 'Unsupported file type' },
    'unreadable',
  ],
  [{ assets: [] }, 'unreadable'],
])('maps the picker response %j to %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await images.pickImage()).toEqual({ status });
});

test('reports a file that fails to decode as unreadable', async () => {
  mockPickedFile();
  Images.loadFromFileAsync.mockRejectedValue(
    new Error('Failed to load Image from file!'),
  );

  expect(await images.pickImage()).toEqual({ status: 'unreadable' });
});

test('reports an unknown pixel format as unreadable', async () => {
  mockPickedFile({ pixelFormat: 'unknown' });

  expect(await images.pickImage()).toEqual({ status: 'unreadable' });
});
