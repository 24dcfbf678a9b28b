import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useDeleteCustomColor } from '../../../hooks/useDeleteCustomColor';
import { SPACING } from '../../../utils/theme';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { Swatch } from '../../common/Swatch';
import { SwipeToDelete } from '../../common/SwipeToDelete';
import { Touchable } from '../../common/Touchable';
import { IngredientLine } from './IngredientLine';

export function CustomColorRow({ color }) {
  const navigation = useNavigation();
  const deleteColor = useDeleteCustomColor();

  return (
    <SwipeToDelete itemId={color.id} onDelete={() => deleteColor(color.id)}>
      {deleteActionProps => (
        <Touchable
          onPress={() =>
            navigation.navigate('CustomColor', { customColorId: color.id })
          }
          style={styles.row}
          {...deleteActionProps}
        >
          <View style={styles.heading}>
            <Swatch hex={color.hex} size={52} />
            <View style={styles.labels}>
              <AppText variant="heading">{color.name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {color.hex}
              </AppText>
            </View>
            <Icon icon={ChevronRight} size={18} color="textSecondary" />
          </View>
          <View style={styles.ingredients}>
            {color.components.map(component => (
              <IngredientLine key={component.catalogId} {...component} />
            ))}
          </View>
        </Touchable>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1, gap: 2 },
  ingredients: { gap: 2 },
});
