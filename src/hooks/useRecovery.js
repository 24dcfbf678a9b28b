import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { discardUnreadableData } from '../redux/persistence/discardUnreadableData';
import { useDialog } from './useDialog';
import { useServices } from './useServices';

const RAW_DATA_FILE_NAME = 'tintbench-saved-data.json';

/** Returns the actions for a loadStoredState result other than 'loaded'. */
export function useRecovery(result, onRecovered) {
  const { t } = useTranslation();
  const { files, storage } = useServices();
  const { confirm } = useDialog();
  const [errorMessage, setErrorMessage] = useState(null);

  async function shareRawData() {
    setErrorMessage(null);
    try {
      await files.shareFile({
        fileName: RAW_DATA_FILE_NAME,
        text: JSON.stringify(result.rawEntries, null, 2),
      });
    } catch {
      setErrorMessage(t('recovery.shareFailed'));
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await confirm({
      title: t('recovery.confirmTitle'),
      message: t('recovery.confirmMessage'),
      confirmLabel: t('recovery.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardUnreadableData(storage, result).then(onRecovered, () =>
        setErrorMessage(t('recovery.writeFailed')),
      );
    }
  }

  return { shareRawData, confirmDiscard, errorMessage };
}
