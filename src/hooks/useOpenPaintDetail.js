import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openPaintDetail(catalogId)`. It pushes, so one Paint Detail can open another. */
export function useOpenPaintDetail() {
  const navigation = useNavigation();
  return useCallback(
    catalogId => {
      // The second tap of a double tap arrives after this screen has lost focus.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.push('PaintDetail', { catalogId }));
      }
    },
    [navigation],
  );
}
