import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePaintLabels } from '../../../hooks/usePaintLabels';
import { useTheme } from '../../../hooks/useTheme';
import { formatMl } from '../../../utils/drops/amounts';
import { SPACING } from '../../../utils/theme';
import { AppText } from '../../common/AppText';
import { Swatch } from '../../common/Swatch';
import { GraduatedCup } from './GraduatedCup';

const THINNER_ALPHA_SUFFIX = '44';
// Below this width, at the current text size, the amounts wrap under the label.
const MIN_LABEL_WIDTH = 56;

function LayerRow({ layer: { hex, title, caption, dropCount }, dropMl }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();

  return (
    <View accessible style={styles.row}>
      <Swatch hex={hex} size={14} />
      <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </View>
      <View style={styles.amounts}>
        <AppText variant="heading" isTabular>
          {t('drops.dropCount', { count: dropCount })}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {t('drops.volume', { ml: formatMl(dropCount, dropMl) })}
        </AppText>
      </View>
    </View>
  );
}

/** The cup, and a row for each of its layers in the same order: the first paint at the bottom. */
export function DropsTable({ components, drops, dropMl }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getName } = usePaintLabels();
  const paintLayers = components.map(({ catalogId, paint, hex }, index) => ({
    key: catalogId,
    hex,
    title: paint.code || getName(paint),
    caption: paint.code && getName(paint),
    dropCount: drops.dropCounts[index],
  }));
  const thinnerLayer = {
    key: 'thinner',
    hex: colors.outline + THINNER_ALPHA_SUFFIX,
    title: t('drops.thinner'),
    dropCount: drops.thinnerDropCount,
  };
  const layers = [thinnerLayer, ...paintLayers.reverse()].filter(
    ({ dropCount }) => dropCount > 0,
  );

  return (
    <View style={styles.table}>
      <GraduatedCup
        layers={layers}
        totalDropCount={drops.totalDropCount}
        dropMl={dropMl}
      />
      <View style={styles.rows}>
        {layers.map(layer => (
          <LayerRow key={layer.key} layer={layer} dropMl={dropMl} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  rows: { flex: 1, justifyContent: 'space-around', gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  labels: { flexGrow: 1 },
  amounts: { alignItems: 'flex-end' },
});
