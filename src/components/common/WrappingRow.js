import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../utils/theme';

/**
 * Text beside a `trailing` control. The control moves below when `children` would get less
 * than `minWidth`, which grows with the phone's text size.
 */
export function WrappingRow({ minWidth, trailing, style, children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.row, style]}>
      <View style={[styles.content, { flexBasis: minWidth * fontScale }]}>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
});
