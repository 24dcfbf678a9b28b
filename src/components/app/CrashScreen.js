import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { useBackupExport } from '../../hooks/useBackupExport';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** The error boundary's fallback. Restart remounts every screen on the same store. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { isExporting, startExport } = useBackupExport();

  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button
          label={t('crash.restart')}
          icon={RotateCcw}
          onPress={() => resetErrorBoundary()}
        />
        <Button
          label={t('crash.exportBackup')}
          icon={Upload}
          variant="secondary"
          isBusy={isExporting}
          onPress={startExport}
        />
      </EmptyState>
    </Screen>
  );
}
