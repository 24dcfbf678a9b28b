import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { BarcodeCameraView } from '../../../src/services/camera/BarcodeCameraView';

// Each mocked hook returns its options as the output, so a test can call their callbacks.
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useObjectOutput: jest.fn(options => options),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(options => options),
}));

const getCameraProps = () => screen.UNSAFE_getByType(Camera).props;
const getOutput = () => getCameraProps().outputs[0];

const { emitFrame, getFormats, expectedFormats, unsupportedHook } = {
  ios: {
    emitFrame: values =>
      getOutput().onObjectsScanned(
        values.map(value => ({ type: 'ean-13', value })),
      ),
    getFormats: () => getOutput().types,
    expectedFormats: ['ean-13', 'ean-8'],
    unsupportedHook: useBarcodeScannerOutput,
  },
  android: {
    emitFrame: values =>
      getOutput().onBarcodeScanned(
        values.map(rawValue => ({ format: 'ean-13', rawValue })),
      ),
    getFormats: () => getOutput().barcodeFormats,
    expectedFormats: ['ean-13', 'ean-8', 'upc-a'],
    unsupportedHook: useObjectOutput,
  },
}[Platform.OS];

function renderView(overrides) {
  const props = {
    device: { hasTorch: true, maxZoom: 10 },
    isActive: true,
    isTorchOn: true,
    zoomFactor: 2,
    onBarcodesScanned: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<BarcodeCameraView {...props} />);
  return props;
}

const startSession = () => act(() => getCameraProps().onStarted());

test('reports the decoded values of a frame', () => {
  const { onBarcodesScanned } = renderView();

  emitFrame(['4006381333931', undefined, '96385074']);

  expect(onBarcodesScanned).toHaveBeenCalledWith(['4006381333931', '96385074']);
});

test("requests the platform's retail formats", () => {
  renderView();

  expect(getFormats()).toEqual(expectedFormats);
});

test('keeps the format array between renders, so the output is not recreated', () => {
  renderView();
  const initialFormats = getFormats();

  startSession();

  expect(getFormats()).toBe(initialFormats);
});

test("never calls the other platform's scanner", () => {
  renderView();

  expect(unsupportedHook).not.toHaveBeenCalled();
});

test('withholds torch and zoom until the session starts', () => {
  renderView();

  expect(getCameraProps()).toMatchObject({
    torchMode: undefined,
    zoom: undefined,
  });
});

test('applies torch and zoom to a running session', () => {
  renderView();

  startSession();

  expect(getCameraProps()).toMatchObject({ torchMode: 'on', zoom: 2 });
});

test('stops the session and withholds its controls when inactive', () => {
  const props = renderView();
  startSession();

  screen.rerender(<BarcodeCameraView {...props} isActive={false} />);

  expect(getCameraProps()).toMatchObject({
    isActive: false,
    torchMode: undefined,
    zoom: undefined,
  });
});

test('sets no torch mode on a camera without a torch', () => {
  renderView({ device: { hasTorch: false }, isTorchOn: false });

  startSession();

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('reports a session error', () => {
  const { onError } = renderView();
  const error = new Error('Camera is disabled by device policy');

  getCameraProps().onError(error);

  expect(onError).toHaveBeenCalledWith(error);
});

test('ignores a superseded torch or zoom request', () => {
  const { onError } = renderView();

  getCameraProps().onError(
    new Error(
      'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.',
    ),
  );

  expect(onError).not.toHaveBeenCalled();
});
