import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../utils/theme';

const CHIP_GAP = 6;

/** Wraps chips onto several lines or, with `isScrollable`, scrolls one line from screen edge to edge. */
export function ChipGroup({ isScrollable = false, children, ...viewProps }) {
  if (!isScrollable) {
    return (
      <View style={styles.wrapping} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrolling}
      contentContainerStyle={styles.scrollingContent}
      {...viewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
  scrolling: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollingContent: { paddingHorizontal: SCREEN_MARGIN, gap: CHIP_GAP },
});
