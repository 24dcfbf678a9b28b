import { renderHook } from '@testing-library/react-native';
import { useBarcodeOutput } from '../../../src/services/camera/useBarcodeOutput.android';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

function renderOutput() {
  const onError = jest.fn();
  const { result } = renderHook(() =>
    useBarcodeOutput({ onBarcodesScanned: jest.fn(), onError }),
  );
  return { output: result.current, onError };
}

function failFrames(output, frameCount) {
  for (let index = 0; index < frameCount; index++) {
    output.onError(new Error('MlKitException: Internal error'));
  }
}

test('ignores ML Kit failures between successful frames', () => {
  const { output, onError } = renderOutput();

  failFrames(output, 20);
  output.onBarcodeScanned([]);
  failFrames(output, 20);

  expect(onError).not.toHaveBeenCalled();
});

test('reports a persistent ML Kit failure once', () => {
  const { output, onError } = renderOutput();

  failFrames(output, 100);

  expect(onError).toHaveBeenCalledTimes(1);
});
