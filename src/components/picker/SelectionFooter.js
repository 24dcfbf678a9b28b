import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FreeLimitCount } from './FreeLimitCount';

export function SelectionFooter({ request, selectedIds, isSaving, onConfirm }) {
  const { t } = useTranslation();
  const { isBulkEntry, limitName, requiredCount } = request;
  const count = selectedIds.size;
  const isComplete = isBulkEntry ? count > 0 : count === requiredCount;
  const prompt = isBulkEntry
    ? t('picker.confirmEmpty')
    : t('picker.requiredCount', { count: requiredCount });

  return (
    <>
      {isBulkEntry ? (
        <FreeLimitCount limitName={limitName} selectedIds={selectedIds} />
      ) : (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          accessibilityLiveRegion="polite"
        >
          {t('picker.selectedOfRequired', {
            selected: count,
            required: requiredCount,
          })}
        </AppText>
      )}
      <Button
        label={isComplete ? t('picker.confirm', { count }) : prompt}
        disabled={!isComplete}
        isBusy={isSaving}
        onPress={onConfirm}
      />
    </>
  );
}
