import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { exportBackup } from '../redux/backupThunks';
import { useToast } from './useToast';
import { waitForNextFrame } from './waitForNextFrame';

export function useBackupExport() {
  const dispatch = useDispatch();
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function startExport() {
    setIsExporting(true);
    await waitForNextFrame();
    const { status } = await dispatch(exportBackup());
    setIsExporting(false);
    if (status === 'shared') {
      showToast({ message: t('backup.exported') });
    } else if (status === 'failed') {
      showToast({
        message: t('backup.exportFailed'),
        tone: 'error',
        action: { label: t('common.retry'), onPress: startExport },
      });
    }
  }

  return { isExporting, startExport };
}
