import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getVersion } from 'react-native-device-info';
import { createAppearanceService } from './createAppearanceService';
import { createBillingService, STORE_URL } from './createBillingService';
import { createCameraService } from './createCameraService';
import { createFileService } from './createFileService';
import { createHapticsService } from './createHapticsService';
import { createImageService } from './createImageService';
import { createLocaleService } from './createLocaleService';
import { createSearchWorkerService } from './createSearchWorkerService';
import { createStorageService } from './createStorageService';
import { GradientView } from './GradientView';
import { loadBundledData } from './loadBundledData';

// Changing this name would orphan every user's data.
const DATABASE_NAME = 'tintbench';

export function createPhoneServices() {
  return {
    ...loadBundledData(),
    appearance: createAppearanceService(),
    appInfo: { version: getVersion() },
    billing: createBillingService({ storeUrl: STORE_URL }),
    camera: createCameraService(),
    files: createFileService(),
    GradientView,
    haptics: createHapticsService(),
    images: createImageService(),
    locale: createLocaleService(),
    searchWorker: createSearchWorkerService(),
    storage: createStorageService({
      keyValueStore: createAsyncStorage(DATABASE_NAME),
    }),
  };
}
