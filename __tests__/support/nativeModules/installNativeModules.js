// Import this before any library. It mocks only native code, so each library's JavaScript runs.
import { NativeModules } from 'react-native';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';
import {
  documentPickerModule,
  fileSystemModule,
  shareModule,
} from './fileModules';
import { iapModule } from './iapModule';

const valuesByKey = new Map();

const storageModule = {
  getValues: async (databaseName, keys) =>
    keys.map(key => ({ key, value: valuesByKey.get(key) ?? null })),
  async setValues(databaseName, entries) {
    entries.forEach(({ key, value }) => valuesByKey.set(key, value));
    return entries;
  },
  getKeys: async () => [...valuesByKey.keys()],
  clearStorage: async () => valuesByKey.clear(),
};

const HYBRID_OBJECTS = {
  BarcodeScannerFactory: {},
  CameraFactory: {
    createDeviceFactory: async () => ({
      cameraDevices: [],
      addOnCameraDevicesChangedListener: () => ({ remove() {} }),
    }),
  },
  FrameConverter: {},
  ImageFactory: {},
  ImageLoaderFactory: {},
  ImageUtils: { thumbHashToBase64String() {}, thumbhashFromBase64String() {} },
  RnIap: iapModule,
};

global.NitroModulesProxy = {
  version: nitroVersion,
  createHybridObject: name => HYBRID_OBJECTS[name],
};

Object.assign(NativeModules, {
  ImagePicker: {},
  ReactNativeFs: fileSystemModule,
  RNAsyncStorage: storageModule,
  RNDeviceInfo: {
    appVersion: '1.2.3',
    getUniqueId: async () => '7D444840-9DC0-11D1-B245-5FFDCE74FAD2',
    getInstanceId: async () => 'android-instance-id',
    addListener() {},
    removeListeners() {},
  },
  RNDocumentPicker: documentPickerModule,
  RNHapticFeedback: { trigger: jest.fn() },
  RNLocalize: { getLocales: jest.fn() },
  RNShare: shareModule,
});
