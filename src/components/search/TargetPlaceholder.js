import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** Stands where the target's swatch will be, and says how to fill it. */
export function TargetPlaceholder({ icon, message, minHeight, children }) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.placeholder, { minHeight, borderColor: colors.outline }]}
    >
      <Icon icon={icon} size={28} strokeWidth={1.5} color="textSecondary" />
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
