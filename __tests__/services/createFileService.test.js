import '../support/nativeModules/installNativeModules';
import { createFileService } from '../../src/services/createFileService';
import {
  bytesByPath,
  convertUriToPath,
  documentPickerModule,
  fileSystemModule,
  shareModule,
} from '../support/nativeModules/fileModules';

const FILE_NAME = '塗料.json';
const FILE_TEXT = '{"note":"ジャーマングレー 🎨"}';
const DOCUMENT_PATH = `/documents/${FILE_NAME}`;
const MAX_BYTE_COUNT = 100;

const files = createFileService();
const pickFile = () => files.pickTextFile({ maxByteCount: MAX_BYTE_COUNT });

function mockPickedDocument({ text = FILE_TEXT, isSizeReported = true } = {}) {
  const bytes = Buffer.from(text);
  bytesByPath.set(DOCUMENT_PATH, bytes);
  documentPickerModule.pick.mockResolvedValue([
    {
      uri: encodeURI(`file://${DOCUMENT_PATH}`),
      name: FILE_NAME,
      type: 'application/octet-stream',
      size: isSizeReported ? bytes.length : null,
    },
  ]);
}

beforeEach(() => {
  jest.clearAllMocks();
  bytesByPath.clear();
});

describe('sharing', () => {
  const shareFile = () =>
    files.shareFile({ fileName: 'backup.json', text: FILE_TEXT });

  test('shares the URL of a UTF-8 file in the cache directory', async () => {
    expect(await shareFile()).toEqual({ status: 'shared' });

    // The library moves url into urls on iOS.
    const [{ url, urls = [url] }] = shareModule.open.mock.lastCall;
    const path = convertUriToPath(urls[0]);
    expect(path).toBe('/data/App Caches/shared/backup.json');
    expect(bytesByPath.get(path).toString()).toBe(FILE_TEXT);
  });

  test('keeps only the last shared file', async () => {
    await files.shareFile({ fileName: 'earlier.json', text: FILE_TEXT });

    await shareFile();

    expect([...bytesByPath.keys()]).toEqual([
      '/data/App Caches/shared/backup.json',
    ]);
  });

  test('reports a dismissed share sheet as cancelled', async () => {
    shareModule.open.mockResolvedValueOnce({ success: false });

    expect(await files.shareText('XF-1')).toEqual({ status: 'cancelled' });
  });

  test('shares nothing when the write fails', async () => {
    fileSystemModule.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(shareFile()).rejects.toThrow('ENOSPC');
    expect(shareModule.open).not.toHaveBeenCalled();
  });
});

describe('picking', () => {
  const oversizedText = 'x'.repeat(MAX_BYTE_COUNT + 1);

  test('reads the picked file as UTF-8', async () => {
    mockPickedDocument();

    expect(await pickFile()).toEqual({
      status: 'picked',
      fileName: FILE_NAME,
      text: FILE_TEXT,
    });
  });

  test('deletes the local copy even when reading fails', async () => {
    mockPickedDocument();
    fileSystemModule.readFile.mockRejectedValueOnce(new Error('EIO'));

    await expect(pickFile()).rejects.toThrow('EIO');
    expect([...bytesByPath.keys()]).toEqual([DOCUMENT_PATH]);
  });

  test('reports a dismissed picker as cancelled', async () => {
    documentPickerModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickFile()).toEqual({ status: 'cancelled' });
  });

  test('refuses an oversized file without copying it', async () => {
    mockPickedDocument({ text: oversizedText });

    expect(await pickFile()).toEqual({
      status: 'tooLarge',
      fileName: FILE_NAME,
    });
    expect(documentPickerModule.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses an oversized file of unreported size without reading it', async () => {
    mockPickedDocument({ text: oversizedText, isSizeReported: false });

    expect((await pickFile()).status).toBe('tooLarge');
    expect(fileSystemModule.readFile).not.toHaveBeenCalled();
  });

  test('rejects when keepLocalCopy resolves with an error status', async () => {
    mockPickedDocument();
    bytesByPath.clear();

    await expect(pickFile()).rejects.toThrow('No such file');
  });
});
