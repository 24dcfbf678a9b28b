import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePaintSelection } from '../../hooks/usePaintSelection';
import { Screen } from '../common/Screen';
import { PaintBrowser } from './PaintBrowser';
import { SelectionFooter } from './SelectionFooter';

export function MultiplePaintPicker({ request, filters, onChangeFilters }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = usePaintSelection();
  const [isSaving, setIsSaving] = useState(false);
  const count = selection.selectedIds.size;

  const disableGuard = useDiscardGuard(request.isBulkEntry && count > 0, {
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
        <SelectionFooter
          request={request}
          selectedIds={selection.selectedIds}
          isSaving={isSaving}
          onConfirm={confirmSelection}
        />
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
