import { useState } from 'react';
import { useStore } from 'react-redux';
import { importBackup } from '../redux/sharedActions';
import { MAX_BACKUP_BYTES } from '../utils/backup/backupFormat';
import { countMergeChanges, countRecords } from '../utils/backup/countRecords';
import { parseBackupInSteps } from '../utils/backup/parseBackup';
import { retainUserPaints } from '../utils/backup/retainUserPaints';
import { runStepsInSlices } from '../utils/backup/runSteps';
import { skipUnknownPaints } from '../utils/backup/skipUnknownPaints';
import { useCommitChange } from './useCommitChange';
import { useServices } from './useServices';
import { waitForNextFrame } from './waitForNextFrame';

/**
 * Drives an import. `step.name` goes from 'choose' through 'reading', 'preview' and 'saving'
 * to 'summary', or from 'reading' to 'error'. Nothing is written before 'saving'.
 */
export function useBackupImport() {
  const store = useStore();
  const { catalog, files } = useServices();
  const commitChange = useCommitChange();
  const [step, setStep] = useState({ name: 'choose' });

  function showReadingProgress(fraction) {
    setStep({ name: 'reading', fraction });
    return waitForNextFrame();
  }

  async function createPreview({ fileName, text }) {
    await showReadingProgress(0);
    const parsedBackup = await runStepsInSlices(
      parseBackupInSteps(text),
      showReadingProgress,
    );
    const deviceRecords = store.getState();
    const backup = retainUserPaints(parsedBackup, deviceRecords);
    return {
      name: 'preview',
      fileName,
      deviceCounts: countRecords(deviceRecords),
      ...skipUnknownPaints(backup, { catalog, deviceRecords }),
    };
  }

  async function readFile() {
    const file = await files
      .pickTextFile({ maxByteCount: MAX_BACKUP_BYTES })
      .catch(() => ({ status: 'readFailed' }));
    if (file.status === 'cancelled') {
      return step;
    }
    if (file.status !== 'picked') {
      return { name: 'error', code: file.status };
    }
    return createPreview(file).catch(({ code = 'readFailed', details }) => ({
      name: 'error',
      code,
      details,
    }));
  }

  async function chooseFile() {
    setStep({ name: 'reading', fraction: 0 });
    setStep(await readFile());
  }

  /** Resolves after the summary shows, or the preview again if the write is refused or fails. */
  async function importRecords(mode) {
    const preview = step;
    setStep({ ...preview, name: 'saving' });
    await waitForNextFrame();
    const oldRecords = store.getState();
    if (!(await commitChange(importBackup({ backup: preview.backup, mode })))) {
      setStep(preview);
      return;
    }
    const newRecords = store.getState();
    setStep({
      name: 'summary',
      oldCounts: countRecords(oldRecords),
      newCounts: countRecords(newRecords),
      skippedCounts: preview.skippedCounts,
      mergeChanges:
        mode === 'merge' ? countMergeChanges(oldRecords, newRecords) : null,
    });
  }

  return { step, chooseFile, importRecords };
}
