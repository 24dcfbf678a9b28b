import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { IsInSheetContext } from './AppTextInput';
import { Button } from './Button';

const FADE_DURATION_MS = 150;

/**
 * A modal question. `actions` are Button props, main action first. A tap outside does not
 * close it, so typed text cannot be lost by accident. `inputRef` is the field to focus.
 */
export function Dialog({
  title,
  message,
  actions,
  inputRef,
  isOpen,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  if (!isOpen) {
    return null;
  }

  // In a Modal, autoFocus opens no keyboard on Android and ignores selectTextOnFocus on iOS.
  function focusInput() {
    setTimeout(() => inputRef?.current?.focus(), FADE_DURATION_MS);
  }

  // The native Modal is not animated: iOS cannot present a share sheet while one is fading out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={focusInput}
      onRequestClose={onClose}
    >
      <Animated.View
        entering={FadeIn.duration(FADE_DURATION_MS)}
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.centering}
          >
            <View
              aria-modal
              onAccessibilityEscape={onClose}
              style={[
                styles.dialog,
                { backgroundColor: colors.surface, borderColor: colors.border },
              ]}
            >
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {Boolean(message) && (
                <AppText color="textSecondary">{message}</AppText>
              )}
              <IsInSheetContext value={false}>{children}</IsInSheetContext>
              <View style={styles.actions}>
                {actions.map(action => (
                  <Button key={action.label} {...action} />
                ))}
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centering: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 56,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: SPACING.md,
    padding: 20,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
});
