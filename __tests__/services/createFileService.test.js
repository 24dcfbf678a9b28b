import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { createFileService } from '../../src/services/createFileService';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const files = createFileService();
const COPY_PATH = 'file:///App Data/import.json';
const pickFile = () => files.pickTextFile({ maxByteCount: 100 });

beforeEach(() => {
  jest.resetAllMocks();
  Share.open.mockResolvedValue({ success: true, message: '' });
  pick.mockResolvedValue([{ uri: 'content://1', name: '塗料.json', size: 2 }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///App%20Data/import.json' },
  ]);
  fs.stat.mockResolvedValue({ size: 2 });
  fs.readFile.mockResolvedValue('{}');
  fs.unlink.mockResolvedValue();
});

describe('sharing', () => {
  test('writes the file to the cache directory and shares its URL', async () => {
    const result = await files.shareFile({ fileName: 'a.json', text: '{}' });

    expect(result).toEqual({ status: 'shared' });
    expect(fs.writeFile).toHaveBeenCalledWith('/cache/a.json', '{}', 'utf8');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/a.json',
      type: 'application/json',
      failOnCancel: false,
    });
  });

  test('reports a dismissed share sheet as cancelled', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await files.shareText('XF-1')).toEqual({ status: 'cancelled' });
  });

  test('shares nothing when the write fails', async () => {
    fs.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(
      files.shareFile({ fileName: 'a.json', text: '{}' }),
    ).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('picking', () => {
  test('reads the local copy by its decoded path', async () => {
    expect(await pickFile()).toEqual({
      status: 'picked',
      fileName: '塗料.json',
      text: '{}',
    });
    expect(fs.readFile).toHaveBeenCalledWith(COPY_PATH, 'utf8');
  });

  test('deletes the local copy even when reading fails', async () => {
    fs.readFile.mockRejectedValue(new Error('EIO'));

    await expect(pickFile()).rejects.toThrow('EIO');
    expect(fs.unlink).toHaveBeenCalledWith(COPY_PATH);
  });

  test('reports a dismissed picker as cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickFile()).toEqual({ status: 'cancelled' });
  });

  test('refuses an oversized file without copying it', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'a.mov', size: 101 }]);

    expect(await pickFile()).toEqual({ status: 'tooLarge', fileName: 'a.mov' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses an oversized file of unreported size without reading it', async () => {
    pick.mockResolvedValue([{ uri: 'content://1', name: 'a.mov', size: null }]);
    fs.stat.mockResolvedValue({ size: 101 });

    expect((await pickFile()).status).toBe('tooLarge');
    expect(fs.readFile).not.toHaveBeenCalled();
  });

  test('rejects when keepLocalCopy resolves with an error status', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'EACCES' }]);

    await expect(pickFile()).rejects.toThrow('EACCES');
  });
});
