import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS = { success: CircleCheck, info: Info, error: CircleAlert };
const ENTER_DURATION_MS = 180;

export function Toast({ message, tone = 'success', action, onDismiss }) {
  const { colors } = useTheme();

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(ENTER_DURATION_MS)}
      style={[styles.toast, { backgroundColor: colors.accent }]}
    >
      <Icon icon={TONE_ICONS[tone]} size={18} color="onAccent" />
      <AppText
        role="alert"
        variant="label"
        color="onAccent"
        onPress={onDismiss}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={handleActionPress} style={styles.action}>
          <AppText variant="bodyStrong" color="onAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
