import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';

// The request holds callbacks, which route params must not. PaintPickerProvider supplies both contexts.
export const PickerRequestContext = createContext(null);
export const SetPickerRequestContext = createContext(null);

/**
 * Opens the Paint Picker.
 *
 * `pickPaint({title, isMixableOnly, isColorRequired, excludedIds, barcode, onPick})` closes on
 * a tap and calls `onPick(paint)`. `barcode` is an unrecognized code; a paint that the user
 * creates for it is added and linked by the form, without a call to `onPick`.
 * `isCreationHidden` removes the button that opens that form.
 *
 * `pickPaints({title, limitName, onConfirm})` closes when `await onConfirm(catalogIds)` is true,
 * and otherwise keeps the selection. `limitName` is 'ownedPaints' or 'shoppingItems'.
 * With `requiredCount` it asks for exactly that many paints, and no free limit applies.
 * It also takes `initialQuery`, `isMixableOnly` and `excludedIds`.
 */
export function usePaintPicker() {
  const navigation = useNavigation();
  const setRequest = useContext(SetPickerRequestContext);

  return useMemo(() => {
    function openPicker(request) {
      setRequest(request);
      navigation.navigate('PaintPicker');
    }
    return {
      pickPaint: request => openPicker({ ...request, isMultiple: false }),
      pickPaints: request =>
        openPicker({
          limitName: 'ownedPaints',
          ...request,
          isMultiple: true,
          isBulkEntry: request.requiredCount === undefined,
        }),
    };
  }, [navigation, setRequest]);
}
