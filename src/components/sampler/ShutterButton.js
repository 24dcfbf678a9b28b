import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../utils/theme';
import { Touchable } from '../common/Touchable';

export function ShutterButton({ isBusy, disabled, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t('sampler.capture.shutter')}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.accent }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.accent }]}>
        {isBusy && <ActivityIndicator color={colors.onAccent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 72,
    height: 72,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  disc: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.pill },
});
