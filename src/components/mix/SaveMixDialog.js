import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useCommitChange } from '../../hooks/useCommitChange';
import { useResolvedMix } from '../../hooks/useMixSelector';
import { updateCustomColor } from '../../redux/customColorsSlice';
import {
  detachCustomColor,
  selectMix,
  selectOpenedCustomColor,
} from '../../redux/mixSlice';
import { calculateHexDeltaE, roundDeltaE } from '../../utils/color/deltaE';
import { RADIUS } from '../../utils/theme';
import { ComparisonSwatch } from '../common/ComparisonSwatch';
import { Dialog } from '../common/Dialog';
import { SaveColorDialog } from './SaveColorDialog';

/** Saves the mix. If it was opened from a custom color, first asks whether to update that color. */
export function SaveMixDialog({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const commitChange = useCommitChange();
  const { hex } = useResolvedMix();
  const { components } = useSelector(selectMix);
  const openedColor = useSelector(selectOpenedCustomColor);
  const [isSavingAsNew, setIsSavingAsNew] = useState(false);

  if (!openedColor || isSavingAsNew) {
    return (
      <SaveColorDialog
        color={{ hex, components }}
        onSaved={() => dispatch(detachCustomColor())}
        onClose={onClose}
      />
    );
  }

  function updateColor() {
    const { id, targetHex } = openedColor;
    const deltaE = targetHex && roundDeltaE(calculateHexDeltaE(targetHex, hex));
    onClose();
    commitChange(
      updateCustomColor({ id, changes: { hex, components, deltaE } }),
      {
        message: t('saveColor.updated'),
        canUndo: true,
      },
    );
  }

  return (
    <Dialog
      isOpen
      title={t('saveColor.updateTitle', { name: openedColor.name })}
      message={t('saveColor.updateMessage')}
      onClose={onClose}
      actions={[
        { label: t('saveColor.update'), onPress: updateColor },
        {
          label: t('saveColor.saveAsNew'),
          variant: 'secondary',
          onPress: () => setIsSavingAsNew(true),
        },
        { label: t('common.cancel'), variant: 'plain', onPress: onClose },
      ]}
    >
      <ComparisonSwatch
        left={{ hex: openedColor.hex, label: t('saveColor.before') }}
        right={{ hex, label: t('saveColor.after') }}
        style={styles.comparison}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  comparison: { borderRadius: RADIUS.field, overflow: 'hidden' },
});
