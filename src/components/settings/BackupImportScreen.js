import FileDown from 'lucide-react-native/icons/file-down';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';
import { useBackupImport } from '../../hooks/useBackupImport';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';
import { BackupError } from './BackupError';
import { BackupPreview } from './BackupPreview';
import { BackupSummary } from './BackupSummary';

export function BackupImportScreen() {
  const { t } = useTranslation();
  const { step, chooseFile, importRecords } = useBackupImport();

  if (step.name === 'preview' || step.name === 'saving') {
    return (
      <BackupPreview
        preview={step}
        isSaving={step.name === 'saving'}
        onImport={importRecords}
      />
    );
  }
  if (step.name === 'summary') {
    return <BackupSummary summary={step} />;
  }
  return (
    <Screen title={t('backup.import')} dismiss="close">
      {step.name === 'choose' && (
        <EmptyState
          icon={FileDown}
          title={t('backup.chooseTitle')}
          message={t('backup.chooseMessage')}
        >
          <Button label={t('backup.choose')} onPress={chooseFile} />
        </EmptyState>
      )}
      {step.name === 'reading' && (
        <EmptyState icon={FileSearch} title={t('backup.reading')}>
          <ProgressBar label={t('backup.reading')} fraction={step.fraction} />
        </EmptyState>
      )}
      {step.name === 'error' && (
        <BackupError error={step} onChooseFile={chooseFile} />
      )}
    </Screen>
  );
}
