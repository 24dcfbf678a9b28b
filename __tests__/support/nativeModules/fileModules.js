// Follows the native modules of react-native-fs, react-native-share and the documents picker.
const CACHE_DIRECTORY = '/data/App Caches';

/** The file system: each file's bytes by absolute path. */
export const bytesByPath = new Map();

function createMissingFileError(path) {
  const error = new Error(`ENOENT: no such file or directory, '${path}'`);
  return Object.assign(error, { code: 'ENOENT' });
}

function getBytes(path) {
  if (!bytesByPath.has(path)) {
    throw createMissingFileError(path);
  }
  return bytesByPath.get(path);
}

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace('file://', ''));
}

export const fileSystemModule = {
  getConstants: () => ({ CachesDirectoryPath: CACHE_DIRECTORY }),
  writeFile: jest.fn(async (path, base64) => {
    bytesByPath.set(path, Buffer.from(base64, 'base64'));
  }),
  readFile: jest.fn(async path => getBytes(path).toString('base64')),
  stat: async path => ({ size: getBytes(path).length }),
  mkdir: async () => {},
  async unlink(path) {
    const filePaths = [...bytesByPath.keys()].filter(
      filePath => filePath === path || filePath.startsWith(`${path}/`),
    );
    if (filePaths.length === 0) {
      throw createMissingFileError(path);
    }
    filePaths.forEach(filePath => bytesByPath.delete(filePath));
  },
};

export const shareModule = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: jest.fn(async () => ({ success: true, message: '' })),
};

export const documentPickerModule = {
  pick: jest.fn(),

  keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }) => {
    const bytes = bytesByPath.get(convertUriToPath(uri));
    if (!bytes) {
      return [{ status: 'error', sourceUri: uri, copyError: 'No such file' }];
    }
    const path = `${CACHE_DIRECTORY}/copy/${fileName}`;
    bytesByPath.set(path, bytes);
    const localUri = encodeURI(`file://${path}`);
    return [{ status: 'success', sourceUri: uri, localUri }];
  }),
};
