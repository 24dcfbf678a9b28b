import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCatalog } from '../../hooks/useCatalog';
import { usePaintLabels } from '../../hooks/usePaintLabels';
import { selectOwnedQuantity } from '../../redux/ownedPaintsSlice';
import { getReadableTextColor } from '../../utils/color/getReadableTextColor';
import { RADIUS, SPACING } from '../../utils/theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ColorSurface } from '../common/ColorSurface';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const PaintTile = memo(function PaintTile({
  catalogId,
  size,
  onOpen,
  onDelete,
}) {
  const { t } = useTranslation();
  const { getName, getTitle, getSubtitle } = usePaintLabels();
  const paint = useCatalog().getPaint(catalogId);
  const quantity = useSelector(state => selectOwnedQuantity(state, catalogId));
  const title = getTitle(paint);
  const textColor = paint?.hex ? getReadableTextColor(paint.hex) : 'text';
  const stock =
    quantity === 0
      ? t('paint.out')
      : t('inventory.bottleCount', { count: quantity });
  const deletePaint = () => onDelete({ catalogId, title });

  return (
    <Touchable
      aria-label={t('inventory.tileLabel', {
        paint: title,
        brand: getSubtitle(paint),
        stock,
      })}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={deletePaint}
      onLongPress={deletePaint}
      onPress={() => onOpen(catalogId)}
    >
      <ColorSurface
        paint={paint}
        radius={RADIUS.button}
        checkerCellCount={6}
        style={[styles.tile, { width: size, height: size }]}
      >
        <View style={styles.status}>
          {paint?.hex === null && (
            <Icon icon={FlaskConical} size={16} color="textSecondary" />
          )}
          <View style={styles.stock}>
            {quantity === 0 && <Badge label={stock} tone="warning" />}
            {quantity > 1 && (
              <AppText variant="caption" color={textColor} isTabular>
                {t('inventory.tileQuantity', { quantity })}
              </AppText>
            )}
          </View>
        </View>
        <AppText variant="captionStrong" color={textColor} numberOfLines={2}>
          {paint?.code || getName(paint)}
        </AppText>
      </ColorSurface>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', padding: SPACING.sm },
  status: { flexDirection: 'row' },
  stock: { flex: 1, alignItems: 'flex-end' },
});
