import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../hooks/useDialog';
import { countRecords, sumCounts } from '../../utils/backup/countRecords';
import { SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CheckMark } from '../common/CheckMark';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { RecordCountTable } from './RecordCountTable';
import { SkippedRecordsBanner } from './SkippedRecordsBanner';

const MODES = ['merge', 'replace'];

export function BackupPreview({ preview, isSaving, onImport }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { fileName, backup, deviceCounts, skippedCounts } = preview;
  const deviceRecordCount = sumCounts(deviceCounts);
  // On an empty phone, Replace loses nothing and also restores the settings.
  const [mode, setMode] = useState(
    deviceRecordCount === 0 ? 'replace' : 'merge',
  );

  async function confirmImport() {
    const isConfirmed =
      mode === 'merge' ||
      deviceRecordCount === 0 ||
      (await confirm({
        title: t('backup.replaceTitle'),
        message: t('backup.replaceMessage', { count: deviceRecordCount }),
        confirmLabel: t('backup.replaceConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      onImport(mode);
    }
  }

  return (
    <Screen
      title={t('backup.import')}
      dismiss="close"
      footer={
        <Button
          label={t(isSaving ? 'backup.saving' : `backup.${mode}.action`)}
          isBusy={isSaving}
          onPress={confirmImport}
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
      <RecordCountTable
        columnLabels={[t('backup.onDevice'), t('backup.inBackup')]}
        columnCounts={[deviceCounts, countRecords(backup)]}
      />
      <SkippedRecordsBanner
        heading={t('backup.willSkip')}
        skippedCounts={skippedCounts}
      />
      <Card role="radiogroup">
        {MODES.map(name => (
          <ListRow
            key={name}
            role="radio"
            aria-checked={name === mode}
            label={t(`backup.${name}.label`)}
            description={t(`backup.${name}.description`)}
            trailing={<CheckMark isChecked={name === mode} />}
            disabled={isSaving}
            onPress={() => setMode(name)}
            style={styles.mode}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  file: { gap: 2, paddingHorizontal: SPACING.xs },
  mode: { paddingVertical: SPACING.sm },
});
