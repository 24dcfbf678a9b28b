import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../utils/theme';

// By default FlashList follows a visible row to its new index, which hides new rows above it.
const CONTENT_POSITION_OPTIONS = { disabled: true };

const ListRefContext = createContext(null);

/** FlashList throws when a cell's layout event arrives after the list has shrunk below its index. */
function Cell({ index, onLayout, ...viewProps }) {
  const listRef = useContext(ListRefContext);
  return (
    <View
      {...viewProps}
      onLayout={event => listRef.current?.getLayout(index) && onLayout(event)}
    />
  );
}

/**
 * A FlashList that fills a screen's body. It scrolls to the top whenever `viewKey` changes.
 * Do not change `data` in a transition: FlashList updates its layouts during render, so an
 * interrupted render leaves them out of step with the mounted rows.
 */
export function VirtualList({ viewKey, ...listProps }) {
  const listRef = useRef(null);

  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  return (
    <ListRefContext value={listRef}>
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          CellRendererComponent={Cell}
          maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...listProps}
        />
      </View>
    </ListRefContext>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen, so that its scroll indicator lies in the margin.
  list: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});
