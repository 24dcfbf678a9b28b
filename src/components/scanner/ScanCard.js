import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** A status line above the scan's details. `action` is `{label, onPress}`. */
export function ScanCard({
  icon,
  color = 'text',
  status,
  announcement = status,
  action,
  children,
}) {
  const { colors } = useTheme();
  useAnnouncement(announcement);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.header}>
        <Icon icon={icon} size={18} color={color} />
        <AppText variant="bodyStrong" color={color} style={styles.status}>
          {status}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the camera preview from resizing between scans.
  card: { minHeight: 116, borderRadius: RADIUS.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
  },
  status: { flex: 1 },
  action: {
    justifyContent: 'center',
    alignItems: 'flex-end',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
