import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrentToastContext, useToast } from '../../hooks/useToast';
import { SCREEN_MARGIN, SPACING } from '../../utils/theme';
import { Toast } from './Toast';

function WhenFocused({ children }) {
  return useIsFocused() ? children : null;
}

/** Shows the current toast at the bottom of a screen's body, clear of its footer, tab bar and keyboard. */
export function ToastOutlet() {
  const toast = useContext(CurrentToastContext);
  const { hideToast } = useToast();
  const isInNavigator = useContext(NavigationContext) !== undefined;
  if (!toast) {
    return null;
  }

  const element = (
    <View style={styles.outlet}>
      <Toast key={toast.message} {...toast} onDismiss={hideToast} />
    </View>
  );
  return isInNavigator ? <WhenFocused>{element}</WhenFocused> : element;
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: SPACING.md,
  },
});
