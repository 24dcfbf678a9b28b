import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../utils/theme';
import { Icon } from './Icon';

/** The visual state of a checkbox or radio button. The enclosing control supplies the role. */
export function CheckMark({ isChecked }) {
  const { colors } = useTheme();
  const colorStyle = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };

  return (
    <View style={[styles.circle, colorStyle]}>
      {isChecked && (
        <Icon icon={Check} size={15} strokeWidth={3} color="onAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
});
