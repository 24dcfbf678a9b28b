import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import { convertDropsToMl } from '../../../utils/drops/amounts';
import { getCupScale } from '../../../utils/drops/getCupScale';
import { AppText } from '../../common/AppText';

const WALL_INSET = 5;
const LABEL_WIDTH = 30;
const RIM_HEIGHT = 16;

/** Draws `layers` (`[{key, hex, dropCount}]`, top first) against a scale in ml. Decorative. */
export function GraduatedCup({ layers, totalDropCount, dropMl }) {
  const { colors } = useTheme();
  const volumeMl = convertDropsToMl(totalDropCount, dropMl);
  const { intervalMl, tickCount } = getCupScale(volumeMl);
  const tickValues = Array.from({ length: tickCount }, (_, index) =>
    Number(((tickCount - index) * intervalMl).toFixed(2)),
  );

  return (
    <View aria-hidden style={styles.cup}>
      <View style={[styles.wall, { borderColor: colors.outline }]} />
      <View style={styles.interior}>
        <View
          style={[
            styles.liquid,
            { height: `${(100 * volumeMl) / tickValues[0]}%` },
          ]}
        >
          {layers.map(({ key, hex, dropCount }) => (
            <View
              key={key}
              style={[
                styles.layer,
                {
                  flexGrow: dropCount,
                  backgroundColor: hex,
                  borderColor: colors.border,
                },
              ]}
            />
          ))}
        </View>
      </View>
      <View style={styles.scale}>
        {tickValues.map(value => (
          <View key={value} style={styles.graduation}>
            <AppText
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.label}
            >
              {value}
            </AppText>
            <View style={[styles.tick, { backgroundColor: colors.outline }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cup: { width: '32%', maxWidth: 120, minHeight: 200 },
  wall: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: LABEL_WIDTH,
    right: 0,
    borderWidth: 2,
    borderTopWidth: 0,
    borderBottomLeftRadius: 18,
    borderBottomRightRadius: 18,
  },
  interior: {
    position: 'absolute',
    top: RIM_HEIGHT,
    bottom: WALL_INSET,
    left: LABEL_WIDTH + WALL_INSET,
    right: WALL_INSET,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderBottomLeftRadius: 13,
    borderBottomRightRadius: 13,
  },
  liquid: { gap: 1 },
  layer: { flexBasis: 0, minHeight: 2, borderWidth: StyleSheet.hairlineWidth },
  scale: { position: 'absolute', top: RIM_HEIGHT, bottom: WALL_INSET, left: 0 },
  graduation: { flex: 1, flexDirection: 'row', alignItems: 'flex-start' },
  label: {
    width: LABEL_WIDTH,
    marginTop: -8,
    paddingRight: 4,
    fontSize: 11,
    textAlign: 'right',
  },
  tick: { width: 14, height: 1.5 },
});
