import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createSampleEntries } from '../sampleData/createSampleEntries';
import { createBrowserFileService } from './createBrowserFileService';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createStandInServices } from './createStandInServices';
import { CssGradientView } from './CssGradientView';
import { openBrowserImage } from './openBrowserImage';

const STORAGE_FAILURES = ['readError', 'writeError'];

/** Sample data and storage failures live in memory, so they never replace the preview's own data. */
function createKeyValueStore(query, failures) {
  const isPersistent =
    !query.has('data') && !STORAGE_FAILURES.some(name => failures.has(name));
  if (isPersistent) {
    return createAsyncStorage('tintbench');
  }
  const entries = createSampleEntries(query.get('data') ?? 'empty', {
    isPremium: query.has('premium'),
  });
  return createMemoryKeyValueStore({ entries, failures });
}

function FailingView() {
  throw new Error('Simulated failure: renderError');
}

/** @param {URLSearchParams} query `data`, `premium` and `failure`; see docs/development.md. */
export function createPreviewServices(query) {
  const failures = new Set(query.get('failure')?.split(','));

  return {
    ...createStandInServices({
      keyValueStore: createKeyValueStore(query, failures),
      failures,
      languageTags: navigator.languages,
      openImage: openBrowserImage,
    }),
    files: createBrowserFileService({ failures }),
    GradientView: failures.has('renderError') ? FailingView : CssGradientView,
  };
}
