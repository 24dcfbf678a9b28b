import { useState } from 'react';
import { Camera } from 'react-native-vision-camera';
import { useBarcodeOutput } from './useBarcodeOutput';

/** CameraX rejects a torch or zoom request that a newer request or a stop supersedes. */
function isSupersededRequest(error) {
  return error.message.includes('OperationCanceledException');
}

/** A live preview that calls `onBarcodesScanned` with the values in each analyzed frame. */
export function BarcodeCameraView({
  device,
  isActive,
  isTorchOn,
  zoomFactor,
  onBarcodesScanned,
  onError,
  style,
}) {
  const [hasStarted, setHasStarted] = useState(false);
  const barcodeOutput = useBarcodeOutput({ onBarcodesScanned, onError });

  // Android rejects both controls on a stopped camera and resets them when it stops.
  // It also rejects torchMode "off" on a camera without a torch.
  const isRunning = isActive && hasStarted;
  const torchMode = isTorchOn ? 'on' : 'off';

  function handleError(error) {
    if (!isSupersededRequest(error)) {
      onError(error);
    }
  }

  return (
    <Camera
      device={device}
      isActive={isActive}
      outputs={[barcodeOutput]}
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      zoom={isRunning ? zoomFactor : undefined}
      // Android's default SurfaceView ignores its parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setHasStarted(true)}
      onStopped={() => setHasStarted(false)}
      onError={handleError}
      style={style}
    />
  );
}
