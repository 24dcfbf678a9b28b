import { version } from '../../package.json';
import { createStorageService } from '../../src/services/createStorageService';
import { loadBundledData } from '../../src/services/loadBundledData';
import { createFakeBillingService } from './createFakeBillingService';
import { createFakeCameraService } from './createFakeCameraService';
import { createFakeImageService } from './createFakeImageService';
import { createPreviewSearchWorker } from './createPreviewSearchWorker';

const bundledData = loadBundledData();

/** The services that the preview and the tests share. Each adds `files` and `GradientView`. */
export function createStandInServices({
  keyValueStore,
  failures,
  languageTags,
  openImage,
}) {
  return {
    ...bundledData,
    appearance: { setTheme() {} },
    appInfo: { version },
    billing: createFakeBillingService({ failures }),
    camera: createFakeCameraService({ failures, openImage }),
    haptics: { triggerStep() {}, triggerSuccess() {}, triggerError() {} },
    images: createFakeImageService({ failures, openImage }),
    locale: { getLanguageTags: () => languageTags },
    searchWorker: createPreviewSearchWorker({ failures }),
    storage: createStorageService({ keyValueStore }),
  };
}
