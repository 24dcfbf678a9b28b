import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function DeleteButton({ progress, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Behind a closed row, the button would tint the antialiased edge of a rounded corner.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));

  return (
    <Animated.View style={visibilityStyle}>
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors.danger }]}
      >
        <Icon icon={Trash} color="onAccent" />
        <AppText variant="captionStrong" color="onAccent">
          {t('common.delete')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

/**
 * Reveals a Delete button on a swipe to the left. `children` is a function that receives the
 * props that offer the same action to a screen reader; spread them on the row's main control.
 */
export function SwipeToDelete({ itemId, onDelete, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef(null);

  // A virtualized list reuses this row for another item, which must start closed.
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function handleDeletePress() {
    swipeableRef.current.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={progress => (
        <DeleteButton progress={progress} onPress={handleDeletePress} />
      )}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
        onAccessibilityAction: () => onDelete(),
      })}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
