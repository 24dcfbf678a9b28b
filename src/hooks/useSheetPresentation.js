import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** Holds a function that adds 1 or -1 to the number of open sheets. */
export const SheetCountContext = createContext(null);

/** Drives a BottomSheetModal from `isOpen`, and closes it with the Android back button. */
export function useSheetPresentation(isOpen, onClose) {
  const sheetRef = useRef(null);
  const isPresentedRef = useRef(false);
  const changeSheetCount = useContext(SheetCountContext);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      isPresentedRef.current = true;
      sheetRef.current.present();
    } else if (isPresentedRef.current) {
      // Dismissing a sheet that is not presented would leave it unable to open again.
      Keyboard.dismiss();
      sheetRef.current.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount, isOpen]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        close();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen]);

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return { sheetRef, handleDismiss };
}
