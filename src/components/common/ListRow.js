import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A labelled row in a Card. With `onPress` it is a button that ends in a chevron, unless
 * `trailing` supplies another element. `trailing` wraps below the label when space runs out.
 */
export function ListRow({
  label,
  description,
  value,
  icon,
  color = 'text',
  trailing,
  onPress,
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = Boolean(onPress) && trailing === undefined;

  return (
    <Container
      onPress={onPress}
      style={[styles.row, style]}
      {...containerProps}
    >
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.content}>
        <View style={styles.labels}>
          <AppText color={color}>{label}</AppText>
          {Boolean(description) && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
      </View>
      {hasChevron && (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  labels: { flexGrow: 1, flexBasis: 96, paddingVertical: SPACING.xs },
  value: { flexShrink: 1 },
});
