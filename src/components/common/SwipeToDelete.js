import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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

  function renderDeleteButton() {
    return (
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={handleDeletePress}
        style={[styles.button, { backgroundColor: colors.danger }]}
      >
        <Icon icon={Trash} color="onAccent" />
        <AppText variant="captionStrong" color="onAccent">
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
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
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
