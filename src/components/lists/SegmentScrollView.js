import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme';

/** Scrolls a segment's content below the pinned segmented control. */
export function SegmentScrollView({ children }) {
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.xl },
});
