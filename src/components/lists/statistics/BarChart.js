import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { limitEntries } from '../../../utils/statistics/limitEntries';
import { SPACING } from '../../../utils/theme';
import { OUTLINE_OPACITY } from '../chartColors';
import { EntryLabel } from './EntryLabel';

const BAR_HEIGHT = 8;
const MIN_BAR_PERCENT = 3;
// More than the catalog's makers. Only user paints, whose maker is free text, can exceed it.
const MAX_BAR_COUNT = 24;

function Bar({ percent, hex }) {
  const { colors } = useTheme();
  // The half-point inset keeps the outline, which shows white and black bars, inside the view.
  const shape = { y: 0.5, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

  return (
    <Svg aria-hidden width="100%" height={BAR_HEIGHT + 1}>
      <Rect {...shape} width="100%" fill={colors.fill} />
      <Rect
        {...shape}
        width={`${percent}%`}
        fill={hex ?? colors.text}
        stroke={colors.outline}
        strokeOpacity={OUTLINE_OPACITY}
      />
    </Svg>
  );
}

/** `entries` is `[{label, count, hex?}]`. The largest count fills the width. */
export function BarChart({ entries }) {
  const { t } = useTranslation();
  const bars = limitEntries(entries, MAX_BAR_COUNT, t('statistics.other'));
  const maxCount = Math.max(...bars.map(({ count }) => count));

  return (
    <View style={styles.chart}>
      {bars.map((entry, index) => (
        <View key={index} style={styles.entry}>
          <EntryLabel entry={entry} />
          <Bar
            percent={Math.max((100 * entry.count) / maxCount, MIN_BAR_PERCENT)}
            hex={entry.hex}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
  entry: { gap: 6 },
});
