import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { TONE_TOKENS } from './colorTokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  neutral: Info,
  success: Check,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** An inline message. `action` is `{label, onPress}`. */
export function Banner({
  message,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
}) {
  const { colors } = useTheme();
  const { background, foreground } = TONE_TOKENS[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size={18} color={foreground} />
      <View style={styles.content}>
        <AppText
          variant="label"
          color={foreground}
          accessibilityLiveRegion="polite"
        >
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText
              variant="bodyStrong"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
