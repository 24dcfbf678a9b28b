import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countRecords, sumCounts } from '../../utils/backup/countRecords';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { ImportModeFooter } from './ImportModeFooter';
import { RecordCountTable } from './RecordCountTable';
import { SkippedRecordsBanner } from './SkippedRecordsBanner';

export function BackupPreview({ preview, isSaving, onImport }) {
  const { t } = useTranslation();
  const { fileName, backup, deviceCounts, skippedCounts } = preview;

  return (
    <Screen
      title={t('backup.import')}
      dismiss="close"
      footer={
        <ImportModeFooter
          deviceRecordCount={sumCounts(deviceCounts)}
          isSaving={isSaving}
          onImport={onImport}
        />
      }
    >
      <View style={styles.file}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('backup.exportedAt', { date: new Date(backup.exportedAt) })}
        </AppText>
      </View>
      <SkippedRecordsBanner
        heading={t('backup.willSkip')}
        skippedCounts={skippedCounts}
      />
      <RecordCountTable
        columnLabels={[t('backup.onDevice'), t('backup.inBackup')]}
        columnCounts={[deviceCounts, countRecords(backup)]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  file: { gap: 2, paddingHorizontal: SPACING.xs },
});
