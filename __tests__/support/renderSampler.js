import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeImageService } from '../../dev/services/createFakeImageService';
import { advanceTime, renderApp } from './renderApp';

/** Renders the app, with renderApp's options, and opens the sampler from Search. */
export async function renderSampler(options) {
  const app = await renderApp({ ...options, tab: 'Search' });
  await app.press('Image', 'radio');
  await app.press('Sample a photo');
  await advanceTime(0);
  return app;
}

/** Opens the sampler on a gallery image that decodes to `raster`. */
export async function renderSamplerWithImage(raster) {
  const image = { ...raster, source: { uri: 'photo.png' } };
  const images = createFakeImageService({
    openImage: async () => ({ status: 'loaded', image }),
  });
  const app = await renderSampler({ services: { images } });
  await app.press('Choose from gallery');
  fireEvent(await screen.findByTestId('sampler-stage'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 500 } },
  });
  return app;
}

/** Performs a screen reader's 'increment' or 'decrement' action `stepCount` times. */
export async function adjustPosition(name, actionName, stepCount) {
  for (let step = 0; step < stepCount; step++) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  await advanceTime(0);
}
