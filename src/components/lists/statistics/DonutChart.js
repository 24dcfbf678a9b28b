import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { limitEntries } from '../../../utils/statistics/limitEntries';
import { SPACING } from '../../../utils/theme';
import { NEUTRAL_SLICE_OPACITIES, OUTLINE_OPACITY } from '../chartColors';
import { Donut } from './Donut';
import { EntryLabel } from './EntryLabel';

const DONUT_DIAMETER = 132;
const MIN_LEGEND_WIDTH = 136;

function LegendMarker({ slice: { fill, fillOpacity } }) {
  const { colors } = useTheme();
  return (
    <Svg width={13} height={13} style={styles.marker}>
      <Rect
        x={0.5}
        y={0.5}
        width={12}
        height={12}
        rx={4}
        fill={fill}
        fillOpacity={fillOpacity}
        stroke={colors.outline}
        strokeOpacity={OUTLINE_OPACITY}
      />
    </Svg>
  );
}

/** `entries` is `[{label, count, hex?}]`. Without colors, it shows only as many slices as there are greys. */
export function DonutChart({ entries }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  const slices = entries.some(({ hex }) => hex)
    ? entries.map(entry => ({ ...entry, fill: entry.hex ?? colors.fill }))
    : limitEntries(
        entries,
        NEUTRAL_SLICE_OPACITIES.length,
        t('statistics.other'),
      ).map((entry, index) => ({
        ...entry,
        fill: colors.text,
        fillOpacity: NEUTRAL_SLICE_OPACITIES[index],
      }));

  return (
    <View style={styles.chart}>
      <Donut slices={slices} size={DONUT_DIAMETER} />
      <View
        style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}
      >
        {slices.map((slice, index) => (
          <EntryLabel
            key={index}
            entry={slice}
            marker={<LegendMarker slice={slice} />}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The legend wraps below the donut on a narrow screen or with large text.
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    rowGap: SPACING.lg,
  },
  marker: { flexShrink: 0 },
  legend: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
