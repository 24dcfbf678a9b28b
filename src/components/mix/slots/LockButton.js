import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../../../hooks/useTheme';
import { selectMix, toggleLock } from '../../../redux/mixSlice';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../utils/theme';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

export function LockButton({ catalogId, title }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isLocked = useSelector(state =>
    selectMix(state).lockedIds.includes(catalogId),
  );

  return (
    <Touchable
      role="checkbox"
      aria-checked={isLocked}
      aria-label={t('mix.lock', { paint: title })}
      onPress={() => dispatch(toggleLock(catalogId))}
      style={styles.button}
    >
      <View
        style={[styles.circle, isLocked && { backgroundColor: colors.accent }]}
      >
        <Icon
          icon={isLocked ? Lock : LockOpen}
          size={16}
          color={isLocked ? 'onAccent' : 'textSecondary'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { padding: 6, borderRadius: RADIUS.pill },
});
