import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { TONE_TOKENS } from './colorTokens';
import { Icon } from './Icon';

export function Badge({ label, tone = 'neutral', icon }) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_TOKENS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && (
        <Icon icon={icon} size={12} strokeWidth={2.5} color={foreground} />
      )}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
