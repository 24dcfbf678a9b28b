import { screen } from '@testing-library/react-native';
import { createFakeImageService } from '../../../dev/services/createFakeImageService';
import { advanceTime } from '../../support/renderApp';
import { renderSampler } from '../../support/renderSampler';

const TEST_IMAGE_HEX = '#607050';

async function readSearchOptions({ readStoredState }) {
  await advanceTime(2000);
  return (await readStoredState()).searchOptions;
}

test('a gallery image becomes the search target', async () => {
  const app = await renderSampler();
  await app.press('Choose from gallery');

  await app.press('Use this color');

  expect(await readSearchOptions(app)).toMatchObject({
    targetKind: 'image',
    imageHex: TEST_IMAGE_HEX,
  });
});

test('a camera photo opens for sampling', async () => {
  const { press } = await renderSampler();
  await press('Take a photo');

  await press('Shutter');

  expect(await screen.findByText(TEST_IMAGE_HEX)).toBeOnTheScreen();
});

test('a failed capture keeps the camera open with a message', async () => {
  const { press } = await renderSampler({ failures: ['captureFailed'] });
  await press('Take a photo');

  await press('Shutter');

  expect(
    await screen.findByText('The photo could not be taken. Try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
});

test('Back leaves the camera for the sources', async () => {
  const { press } = await renderSampler();
  await press('Take a photo');

  await press('Back');

  expect(screen.getByText('Match a color from a photo')).toBeOnTheScreen();
});

test('does not ask for the camera before it is chosen', async () => {
  const { services } = await renderSampler();

  expect(services.camera.getPermissionStatus()).toBe('requestable');
});

test.each([
  [
    'cameraDenied',
    'Take a photo',
    'Camera access is off.',
    'Choose from gallery',
  ],
  ['cameraError', 'Take a photo', /^The camera stopped/, 'Choose from gallery'],
  [
    'galleryDenied',
    'Choose from gallery',
    'Photo access is off.',
    'Take a photo',
  ],
])(
  'after %s, explains it and offers the other source',
  async (failure, sourceName, message, otherSourceName) => {
    const { press } = await renderSampler({ failures: [failure] });

    await press(sourceName);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: otherSourceName })).toBeEnabled();
  },
);

test('does not offer a camera that the device lacks', async () => {
  await renderSampler({ failures: ['noCamera'] });

  expect(screen.getByText('This phone has no camera.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});

test('offers HEX entry when both sources are denied', async () => {
  const { press } = await renderSampler({
    failures: ['cameraDenied', 'galleryDenied'],
  });
  await press('Take a photo');
  await press('Choose from gallery');

  await press('Enter a HEX value');

  expect(await screen.findByLabelText('HEX or RGB')).toBeOnTheScreen();
});

test('cancelling the gallery returns to the sources without a message', async () => {
  const images = createFakeImageService({
    openImage: async () => ({ status: 'cancelled' }),
  });
  const { press } = await renderSampler({ services: { images } });

  await press('Choose from gallery');

  expect(
    await screen.findByText('Match a color from a photo'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/could not|is off/)).toBeNull();
});

test('an unreadable image gets a message and keeps the previous target', async () => {
  const app = await renderSampler();
  await app.press('Choose from gallery');
  await app.press('Use this color');
  app.failures.add('unreadableImage');
  await app.press(/Change/);

  await app.press('Choose from gallery');

  expect(
    await screen.findByText(/^That image could not be opened/),
  ).toBeOnTheScreen();
  expect(await readSearchOptions(app)).toMatchObject({
    imageHex: TEST_IMAGE_HEX,
  });
});

test('can be closed while the picker never answers', async () => {
  const { press } = await renderSampler({ failures: ['stalledImage'] });
  await press('Choose from gallery');

  await press('Close');

  expect(
    await screen.findByRole('button', { name: 'Sample a photo' }),
  ).toBeOnTheScreen();
});
