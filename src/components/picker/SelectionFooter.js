import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FreeLimitCount } from './FreeLimitCount';

export function SelectionFooter({ request, selectedIds, isSaving, onConfirm }) {
  const { t } = useTranslation();
  const { isBulkEntry, limitName, requiredCount } = request;
  const count = selectedIds.size;
  const isComplete = isBulkEntry ? count > 0 : count === requiredCount;
  // Until something is selected, the list gets the space, which is scarce above a keyboard.
  const isButtonShown = isComplete || !isBulkEntry;

  return (
    <>
      {isBulkEntry ? (
        <FreeLimitCount limitName={limitName} selectedIds={selectedIds} />
      ) : (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          aria-live="polite"
        >
          {t('picker.selectedOfRequired', {
            selected: count,
            required: requiredCount,
          })}
        </AppText>
      )}
      {isButtonShown && (
        <Button
          label={
            isComplete
              ? t('picker.confirm', { count })
              : t('picker.requiredCount', { count: requiredCount })
          }
          disabled={!isComplete}
          isBusy={isSaving}
          onPress={onConfirm}
        />
      )}
    </>
  );
}
