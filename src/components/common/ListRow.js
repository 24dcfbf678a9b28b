import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { WrappingRow } from './WrappingRow';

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
  const valueText = Boolean(value) && (
    <AppText color="textSecondary" style={styles.value}>
      {value}
    </AppText>
  );

  return (
    <Container
      onPress={onPress}
      style={[styles.row, style]}
      {...containerProps}
    >
      {icon && <Icon icon={icon} color={color} />}
      <WrappingRow
        minWidth={96}
        trailing={trailing ?? valueText}
        style={styles.content}
      >
        <View style={styles.labels}>
          <AppText color={color}>{label}</AppText>
          {Boolean(description) && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
      </WrappingRow>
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
  content: { flex: 1 },
  labels: { flex: 1, paddingVertical: SPACING.xs },
  value: { flexShrink: 1, textAlign: 'right' },
});
