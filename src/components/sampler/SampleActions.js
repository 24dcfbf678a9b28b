import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { Button } from '../common/Button';

function getActions(sample, onConfirm) {
  if (sample.isPickingReference) {
    return {
      secondary: {
        labelKey: 'common.cancel',
        onPress: sample.cancelPickingReference,
      },
      primary: {
        labelKey: 'sampler.whiteBalance.apply',
        isEnabled: sample.hasChosenReference && sample.refusalReason === null,
        onPress: sample.applyReference,
      },
    };
  }
  return {
    secondary: sample.isCorrected
      ? {
          labelKey: 'sampler.whiteBalance.remove',
          onPress: sample.removeCorrection,
        }
      : {
          labelKey: 'sampler.whiteBalance.title',
          onPress: sample.startPickingReference,
        },
    primary: {
      labelKey: 'sampler.confirm',
      isEnabled: sample.hex !== null,
      onPress: () => onConfirm(sample.hex),
    },
  };
}

export function SampleActions({ sample, onConfirm }) {
  const { t } = useTranslation();
  const { primary, secondary } = getActions(sample, onConfirm);

  return (
    <View style={styles.actions}>
      <Button
        label={t(secondary.labelKey)}
        variant="secondary"
        onPress={secondary.onPress}
        style={styles.button}
      />
      <Button
        label={t(primary.labelKey)}
        disabled={!primary.isEnabled}
        onPress={primary.onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
