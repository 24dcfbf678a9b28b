import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../utils/theme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Touchable } from '../../common/Touchable';

/** Shows an item's quantity, and expands or collapses its controls. */
export function QuantityToggle({ paintTitle, quantity, isExpanded, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t('shopping.options', { paint: paintTitle, quantity })}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    >
      <View style={[styles.pill, { backgroundColor: colors.fill }]}>
        <AppText variant="label" isTabular>
          ×{quantity}
        </AppText>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          size={12}
          color="textSecondary"
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 32,
    paddingLeft: SPACING.sm,
    paddingRight: 6,
    borderRadius: RADIUS.pill,
  },
});
