import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { FreeLimitNotice } from './FreeLimitNotice';
import { RecordCountTable } from './RecordCountTable';
import { SkippedRecordsBanner } from './SkippedRecordsBanner';

function getMessageKey(mergeChanges) {
  if (!mergeChanges) {
    return 'backup.replaced';
  }
  return mergeChanges.addedCount + mergeChanges.updatedCount === 0
    ? 'backup.nothingNew'
    : 'backup.merged';
}

export function BackupSummary({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { oldCounts, newCounts, skippedCounts, mergeChanges } = summary;
  useAnnouncement(t('backup.imported'));

  return (
    <Screen
      title={t('backup.import')}
      dismiss="close"
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <EmptyState
        icon={Check}
        title={t('backup.imported')}
        message={t(getMessageKey(mergeChanges), { ...mergeChanges })}
      />
      <SkippedRecordsBanner
        heading={t('backup.didSkip')}
        skippedCounts={skippedCounts}
      />
      <FreeLimitNotice recordCounts={newCounts} />
      <RecordCountTable
        columnLabels={[t('backup.before'), t('backup.now')]}
        columnCounts={[oldCounts, newCounts]}
      />
    </Screen>
  );
}
