import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTheme } from '../../hooks/useTheme';
import { SCREEN_MARGIN, SPACING } from '../../utils/theme';
import { ScreenHeader } from './ScreenHeader';
import { ToastOutlet } from './ToastOutlet';

/**
 * The frame of every screen: safe areas, keyboard avoidance, header, body and pinned `footer`.
 * Pass `isScrollable={false}` when the body holds its own list or camera.
 */
export function Screen({
  title,
  dismiss,
  actions,
  footer,
  isScrollable = true,
  children,
}) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <View
        style={[styles.screen, { paddingTop: top, paddingBottom: bottomInset }]}
      >
        {Boolean(title || dismiss) && (
          <ScreenHeader title={title} dismiss={dismiss} actions={actions} />
        )}
        <View style={styles.screen}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.body, styles.scrollingBody]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.screen]}>{children}</View>
          )}
          <ToastOutlet />
        </View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.md },
  scrollingBody: { flexGrow: 1, paddingBottom: SPACING.xl },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
  },
});
