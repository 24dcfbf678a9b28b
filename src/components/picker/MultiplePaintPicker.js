import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePaintSelection } from '../../hooks/usePaintSelection';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { FreeLimitCount } from './FreeLimitCount';
import { PaintBrowser } from './PaintBrowser';

export function MultiplePaintPicker({ request, filters, onChangeFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = usePaintSelection();
  const [isSaving, setIsSaving] = useState(false);
  const count = selection.selectedIds.size;

  const disableGuard = useDiscardGuard(count > 0, {
    title: t('picker.discardTitle'),
    message: t('picker.discardMessage', { count }),
    confirmLabel: t('picker.discard'),
    cancelLabel: t('picker.keepSelecting'),
  });

  async function confirmSelection() {
    setIsSaving(true);
    if (await request.onConfirm(Array.from(selection.selectedIds))) {
      disableGuard();
      navigation.goBack();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <Screen
      title={request.title ?? t('picker.addTitle')}
      dismiss="close"
      isScrollable={false}
      footer={
        <>
          <FreeLimitCount
            limitName={request.limitName}
            selectedIds={selection.selectedIds}
          />
          <Button
            label={
              count === 0
                ? t('picker.confirmEmpty')
                : t('picker.confirm', { count })
            }
            disabled={count === 0}
            isBusy={isSaving}
            onPress={confirmSelection}
          />
        </>
      }
    >
      <PaintBrowser
        request={request}
        filters={filters}
        selection={selection}
        onChangeFilters={onChangeFilters}
        onPressPaint={selection.togglePaint}
      />
    </Screen>
  );
}
