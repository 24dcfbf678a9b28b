import { chooseBrowserFile } from './chooseBrowserFile';

/**
 * Downloads what the phone would share, and opens files with the browser's chooser.
 * @param {Set<string>} options.failures shareFailed, fileReadFailed.
 */
export function createBrowserFileService({ failures = new Set() } = {}) {
  async function downloadFile({ fileName, text }) {
    if (failures.has('shareFailed')) {
      throw new Error('Simulated shareFailed');
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return { status: 'shared' };
  }

  return {
    shareFile: downloadFile,
    shareText: text => downloadFile({ fileName: 'tintbench.txt', text }),
    async pickTextFile({ maxByteCount }) {
      const file = await chooseBrowserFile();
      if (!file) {
        return { status: 'cancelled' };
      }
      if (failures.has('fileReadFailed')) {
        throw new Error('Simulated fileReadFailed');
      }
      return file.size > maxByteCount
        ? { status: 'tooLarge', fileName: file.name }
        : { status: 'picked', fileName: file.name, text: await file.text() };
    },
  };
}
