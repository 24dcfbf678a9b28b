import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../utils/theme';

// By default FlashList follows a visible row to its new index, which hides new rows above it.
const CONTENT_POSITION_OPTIONS = { disabled: true };

const RowCountRefContext = createContext(null);

/** FlashList throws when a cell's layout event arrives after the list has shrunk below its index. */
function Cell({ index, onLayout, ...viewProps }) {
  const rowCountRef = useContext(RowCountRefContext);
  return (
    <View
      {...viewProps}
      onLayout={event => index < rowCountRef.current && onLayout(event)}
    />
  );
}

/** A FlashList that fills a screen's body. It scrolls to the top whenever `viewKey` changes. */
export function VirtualList({ data, viewKey, ...listProps }) {
  const listRef = useRef(null);
  const rowCountRef = useRef(data.length);

  useScrollToTop(listRef);
  useLayoutEffect(() => {
    rowCountRef.current = data.length;
  }, [data]);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  return (
    <RowCountRefContext value={rowCountRef}>
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={data}
          CellRendererComponent={Cell}
          maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...listProps}
        />
      </View>
    </RowCountRefContext>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen, so that its scroll indicator lies in the margin.
  list: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
});
