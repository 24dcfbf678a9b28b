/**
 * A file service without a DOM. Shared content collects in sharedFiles and sharedTexts.
 * The picker returns fileToPick ({fileName, text}), and is cancelled while that is null.
 * @param {Set<string>} options.failures shareFailed, shareCancelled, fileReadFailed.
 */
export function createMemoryFileService({ failures = new Set() } = {}) {
  async function shareInto(sharedItems, item) {
    if (failures.has('shareFailed')) {
      throw new Error('Simulated shareFailed');
    }
    if (failures.has('shareCancelled')) {
      return { status: 'cancelled' };
    }
    sharedItems.push(item);
    return { status: 'shared' };
  }

  const files = {
    sharedFiles: [],
    sharedTexts: [],
    fileToPick: null,
    shareFile: file => shareInto(files.sharedFiles, file),
    shareText: text => shareInto(files.sharedTexts, text),
    async pickTextFile({ maxByteCount }) {
      if (failures.has('fileReadFailed')) {
        throw new Error('Simulated fileReadFailed');
      }
      if (!files.fileToPick) {
        return { status: 'cancelled' };
      }
      const { fileName, text } = files.fileToPick;
      return Buffer.byteLength(text) > maxByteCount
        ? { status: 'tooLarge', fileName }
        : { status: 'picked', fileName, text };
    },
  };
  return files;
}
