import {
  getBackupFileName,
  serializeBackup,
} from '../utils/backup/serializeBackup';

/** Opens the share sheet with a backup file. Resolves to {status: 'shared' | 'cancelled' | 'failed'}. */
export function exportBackup() {
  return async (dispatch, getState, { files }) => {
    const exportDate = new Date();
    try {
      return await files.shareFile({
        fileName: getBackupFileName(exportDate),
        text: serializeBackup(getState(), exportDate),
      });
    } catch {
      return { status: 'failed' };
    }
  };
}
