import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useBackupExport } from '../../hooks/useBackupExport';
import { useCommitChange } from '../../hooks/useCommitChange';
import { useDialog } from '../../hooks/useDialog';
import { useTheme } from '../../hooks/useTheme';
import { deleteAllData } from '../../redux/sharedActions';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

export function DataSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const commitChange = useCommitChange();
  const { isExporting, startExport } = useBackupExport();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
      confirmLabel: t('settings.deleteAllConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await commitChange(deleteAllData(), {
        message: t('settings.allDeleted'),
        canUndo: true,
      });
    }
  }

  return (
    <Section title={t('settings.data')}>
      <Card>
        <ListRow
          icon={Upload}
          label={t('backup.export')}
          description={t('backup.exportDescription')}
          trailing={
            isExporting ? <ActivityIndicator color={colors.text} /> : undefined
          }
          aria-busy={isExporting}
          disabled={isExporting}
          onPress={startExport}
        />
        <ListRow
          icon={Download}
          label={t('backup.import')}
          onPress={() => navigation.navigate('BackupImport')}
        />
        <ListRow
          icon={Trash}
          color="danger"
          label={t('settings.deleteAll')}
          trailing={null}
          onPress={confirmDeletion}
        />
      </Card>
    </Section>
  );
}
