import {
  CachesDirectoryPath,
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

/** Every method rejects when the system cannot read, write or share. */
export function createFileService() {
  return {
    /** Resolves to {status: 'shared' | 'cancelled'}. */
    async shareFile({ fileName, text }) {
      // Android's share provider exposes the cache directory, not the documents directory.
      const path = `${CachesDirectoryPath}/${fileName}`;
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
        // The system purges the cache directory, so a failed unlink is harmless.
        await unlink(path).catch(() => {});
      }
    },
  };
}
