import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An empty, error or permission state, with an `illustration` or an `icon`. `children` are its next actions. */
export function EmptyState({ illustration, icon, title, message, children }) {
  const { colors } = useTheme();

  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.picture}>
        {illustration ?? (
          <View style={[styles.iconCircle, { backgroundColor: colors.fill }]}>
            <Icon icon={icon} size={32} strokeWidth={1.75} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  picture: { alignItems: 'center', marginBottom: SPACING.md },
  iconCircle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
