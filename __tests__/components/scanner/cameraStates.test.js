import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeCameraService } from '../../../dev/services/createFakeCameraService';
import { renderScanner } from '../../support/renderScanner';

function emitAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([type]) => type === 'change')
    .map(([, listener]) => listener);
  return act(async () => listeners.forEach(listener => listener(appState)));
}

function renderWithCamera(overrides, failureNames) {
  const camera = {
    ...createFakeCameraService({ failures: new Set(failureNames) }),
    ...overrides,
  };
  return renderScanner({ services: { camera } });
}

beforeEach(() => AppState.addEventListener.mockClear());

test('the flashlight switch turns the torch on', async () => {
  const { getCameraProps, press } = await renderScanner();

  await press('Flashlight', 'switch');

  expect(getCameraProps().isTorchOn).toBe(true);
});

test('the zoom button zooms the camera', async () => {
  const { getCameraProps, press } = await renderScanner();

  await press('Zoom, now 1×');

  expect(getCameraProps().zoomFactor).toBe(2);
});

test('hides the controls that the camera does not support', async () => {
  await renderWithCamera({
    findBackCamera: async () => ({ hasTorch: false, maxZoom: 1 }),
  });

  expect(
    screen.getByText('Hold the barcode inside the frame'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Flashlight|Zoom)/)).toBeNull();
});

test.each([
  [['background'], false],
  [['background', 'active'], true],
])(
  'after the app states %j, isActive is %s',
  async (appStates, expectedIsActive) => {
    const { getCameraProps } = await renderScanner();

    for (const appState of appStates) {
      await emitAppState(appState);
    }

    expect(getCameraProps().isActive).toBe(expectedIsActive);
  },
);

test('links to the system settings when permission is denied', async () => {
  const openSystemSettings = jest.fn();
  const { press } = await renderWithCamera({ openSystemSettings }, [
    'cameraDenied',
  ]);

  await press('Open Settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('starts when permission was granted in the system settings', async () => {
  const { failures, getCameraProps } = await renderScanner({
    failures: ['cameraDenied'],
  });
  failures.delete('cameraDenied');

  await emitAppState('active');

  expect(getCameraProps().isActive).toBe(true);
});

test('after a refusal that allows another prompt, prompts again only on request', async () => {
  const requestPermission = jest.fn(async () => {});
  const { press } = await renderWithCamera({ requestPermission });

  await press('Allow camera');

  expect(requestPermission).toHaveBeenCalledTimes(2);
});

test('without a camera, explains it and does not ask for permission', async () => {
  const requestPermission = jest.fn(async () => {});

  await renderWithCamera({ requestPermission }, ['noCamera']);

  expect(screen.getByText('No camera found')).toBeOnTheScreen();
  expect(requestPermission).not.toHaveBeenCalled();
});

test('Retry restarts the camera after an error', async () => {
  const { failures, getCameraProps, press } = await renderScanner({
    failures: ['cameraError'],
  });
  failures.delete('cameraError');

  await press('Retry');

  expect(getCameraProps().isActive).toBe(true);
});
