import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../utils/theme';

/** Shows `segments` (`[{hex, percent}]`) in proportion. Decorative: the percents are listed beside it. */
export function RatioBar({ segments }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({ hex, percent }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              flexGrow: percent,
              backgroundColor: hex ?? colors.fill,
              borderColor: colors.border,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: {
    flexBasis: 0,
    minWidth: 6,
    height: 8,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
