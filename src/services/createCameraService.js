import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { BarcodeCameraView } from './camera/BarcodeCameraView';
import { PhotoCameraView } from './camera/PhotoCameraView';

// Android stays "not-determined" after one refusal, because it can still prompt.
const STATUS_BY_NATIVE_STATUS = {
  authorized: 'granted',
  'not-determined': 'requestable',
  denied: 'denied',
  restricted: 'denied',
};

/** @returns {'granted' | 'requestable' | 'denied'} */
function getPermissionStatus() {
  return STATUS_BY_NATIVE_STATUS[VisionCamera.cameraPermissionStatus];
}

async function requestPermission() {
  await VisionCamera.requestCameraPermission();
}

/**
 * Unlike useCameraDevice, this distinguishes a pending lookup from a missing camera.
 * @returns {Promise<{hasTorch: boolean, maxZoom: number} | null>} The views' `device`.
 */
async function findBackCamera() {
  const deviceFactory = await VisionCamera.createDeviceFactory();
  return deviceFactory.getDefaultCamera('back') ?? null;
}

export function createCameraService() {
  return {
    getPermissionStatus,
    requestPermission,
    findBackCamera,
    openSystemSettings: () => Linking.openSettings(),
    BarcodeCameraView,
    PhotoCameraView,
  };
}
