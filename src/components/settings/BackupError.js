import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_BACKUP_MEGABYTES } from '../../utils/backup/backupFormat';
import { MAX_NAME_LENGTH, MAX_QUANTITY } from '../../utils/records/limits';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

const FIELD_MAXIMUMS = { quantity: MAX_QUANTITY, name: MAX_NAME_LENGTH };

function describeCause(t, code, details = {}) {
  const { collectionName, index, fieldName, total } = details;
  const hasStatedLimit =
    code === 'invalidRecord' && fieldName in FIELD_MAXIMUMS;
  return t(
    hasStatedLimit ? `backup.fieldError.${fieldName}` : `backup.error.${code}`,
    {
      collection: collectionName && t(`backup.collection.${collectionName}`),
      position: index + 1,
      fieldName,
      total,
      max: FIELD_MAXIMUMS[fieldName],
      megabytes: MAX_BACKUP_MEGABYTES,
    },
  );
}

export function BackupError({ error, onChooseFile }) {
  const { t } = useTranslation();
  useAnnouncement(t('backup.notReadable'));

  return (
    <EmptyState
      icon={FileX}
      title={t('backup.notReadable')}
      message={describeCause(t, error.code, error.details)}
    >
      <Button label={t('backup.chooseAnother')} onPress={onChooseFile} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('backup.nothingChanged')}
      </AppText>
    </EmptyState>
  );
}
