import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { createCameraService } from '../../src/services/createCameraService';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    requestCameraPermission: jest.fn(),
    createDeviceFactory: jest.fn(),
  },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));

const camera = createCameraService();

function mockDevices(deviceByPosition) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: position => deviceByPosition[position],
  });
}

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'requestable'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('maps the permission status %s to %s', (nativeStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(camera.getPermissionStatus()).toBe(expectedStatus);
});

test('requestPermission resolves after the user answers', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockImplementation(async () => {
    await Promise.resolve();
    VisionCamera.cameraPermissionStatus = 'authorized';
    return true;
  });

  await camera.requestPermission();

  expect(camera.getPermissionStatus()).toBe('granted');
});

test('finds the back camera', async () => {
  mockDevices({ front: { id: '1' }, back: { id: '0' } });

  expect(await camera.findBackCamera()).toEqual({ id: '0' });
});

test('resolves to null without a back camera', async () => {
  mockDevices({ front: { id: '1' } });

  expect(await camera.findBackCamera()).toBeNull();
});

test("opens the app's page in the system settings", async () => {
  await camera.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
