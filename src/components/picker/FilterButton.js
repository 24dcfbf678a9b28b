import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { countActiveFilters } from '../../utils/catalog/paintFilters';
import { RADIUS } from '../../utils/theme';
import { IconButton } from '../common/IconButton';

/** Opens the filter sheet from a SearchField. A dot marks active filters. */
export function FilterButton({ filters, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const total = countActiveFilters(filters);

  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        label={
          total === 0 ? t('filters.open') : t('filters.openActive', { total })
        }
        variant="plain"
        color={total === 0 ? undefined : 'text'}
        onPress={onPress}
      />
      {total > 0 && (
        <View style={[styles.dot, { backgroundColor: colors.accent }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 7,
    height: 7,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
