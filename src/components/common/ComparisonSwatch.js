import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { getReadableTextColor } from '../../utils/color/getReadableTextColor';
import { SPACING } from '../../utils/theme';
import { AppText } from './AppText';

// Two stops at the same location make a hard edge instead of a blend.
const HARD_STOP = {
  locations: [0, 0.5, 0.5, 1],
  start: { x: 0, y: 0.5 },
  end: { x: 1, y: 0.5 },
};

/** Two colors that meet at a hard edge. `left` and `right` are `{hex, label}`. */
export function ComparisonSwatch({ left, right, style }) {
  const { GradientView } = useServices();

  return (
    <GradientView
      {...HARD_STOP}
      colors={[left.hex, left.hex, right.hex, right.hex]}
      style={[styles.swatch, style]}
    >
      <AppText
        variant="captionStrong"
        color={getReadableTextColor(left.hex)}
        style={styles.label}
      >
        {left.label}
      </AppText>
      <AppText
        variant="captionStrong"
        color={getReadableTextColor(right.hex)}
        style={[styles.label, styles.rightLabel]}
      >
        {right.label}
      </AppText>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  swatch: { flexDirection: 'row', minHeight: 92 },
  label: {
    flex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rightLabel: { textAlign: 'right' },
});
