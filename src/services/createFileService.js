import {
  CachesDirectoryPath,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

const LOCAL_COPY_NAME = 'import.json';

// Android's share provider exposes the cache directory, not the documents directory.
const getShareDirectory = () => `${CachesDirectoryPath}/shared`;

/** Never rejects: the path may not exist, and the system also purges the cache directory. */
function deleteFromCache(path) {
  return unlink(path).catch(() => {});
}

async function openShareSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return { status: success ? 'shared' : 'cancelled' };
}

async function pickDocument() {
  try {
    // Mail and cloud apps often label JSON with another type, which a filter would hide.
    const [document] = await pick({ type: [types.allFiles] });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  // localUri is percent-encoded, and react-native-fs does not decode paths.
  return decodeURIComponent(copy.localUri);
}

/** The share and pick methods reject when the system cannot read, write or share. */
export function createFileService() {
  return {
    /**
     * Resolves to {status: 'shared' | 'cancelled'}. The file stays until the next call,
     * because an Android app can read it after the share sheet closes.
     */
    async shareFile({ fileName, text }) {
      await deleteFromCache(getShareDirectory());
      await mkdir(getShareDirectory());
      const path = `${getShareDirectory()}/${fileName}`;
      await writeFile(path, text, 'utf8');
      return openShareSheet({
        url: `file://${path}`,
        type: 'application/json',
      });
    },

    /** Resolves to {status: 'shared' | 'cancelled'}. */
    shareText(text) {
      return openShareSheet({ message: text });
    },

    /** Resolves to {status: 'picked' | 'tooLarge' | 'cancelled', fileName?, text?}. */
    async pickTextFile({ maxByteCount }) {
      const document = await pickDocument();
      if (!document) {
        return { status: 'cancelled' };
      }
      const fileName = document.name;
      if (document.size > maxByteCount) {
        return { status: 'tooLarge', fileName };
      }
      const path = await copyToCache(document.uri);
      try {
        // document.size is null for providers that stream their content.
        const { size } = await stat(path);
        return size > maxByteCount
          ? { status: 'tooLarge', fileName }
          : { status: 'picked', fileName, text: await readFile(path, 'utf8') };
      } finally {
        await deleteFromCache(path);
      }
    },
  };
}
