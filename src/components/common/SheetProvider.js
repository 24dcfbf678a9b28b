import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetCountContext } from '../../hooks/useSheetPresentation';

/** Hosts every Sheet, and hides the screen behind an open one from screen readers. */
export function SheetProvider({ children }) {
  const [sheetCount, changeSheetCount] = useReducer(
    (count, delta) => count + delta,
    0,
  );

  return (
    <SheetCountContext value={changeSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          aria-hidden={sheetCount > 0}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
