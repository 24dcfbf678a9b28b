import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../hooks/useDialog';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';

const MODES = ['merge', 'replace'];

export function ImportModeFooter({ deviceRecordCount, isSaving, onImport }) {
  const { t } = useTranslation();
  const { confirm } = useDialog();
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
    <>
      <SegmentedControl
        label={t('backup.mode')}
        options={MODES.map(value => ({
          value,
          label: t(`backup.${value}.label`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1.4}
      >
        {t(`backup.${mode}.description`)}
      </AppText>
      <Button
        label={t(isSaving ? 'backup.saving' : `backup.${mode}.action`)}
        isBusy={isSaving}
        onPress={confirmImport}
      />
    </>
  );
}
