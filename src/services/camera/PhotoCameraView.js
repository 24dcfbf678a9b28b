import { useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { createSampleImage } from '../images/createSampleImage';

async function captureNativeImage(photoOutput) {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
  try {
    return await photo.toImageAsync();
  } finally {
    photo.dispose();
  }
}

/**
 * A live preview of the whole photo frame. `ref.current.capturePhoto()` never rejects: it
 * resolves to `{status: 'loaded', image}` or `{status: 'captureFailed'}`.
 */
export function PhotoCameraView({
  ref,
  device,
  isActive,
  onStarted,
  onError,
  style,
}) {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        try {
          const nativeImage = await captureNativeImage(photoOutput);
          const image = await createSampleImage(nativeImage);
          return { status: 'loaded', image };
        } catch {
          return { status: 'captureFailed' };
        }
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onStarted}
      onError={onError}
      style={style}
    />
  );
}
