import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from './useDialog';

/**
 * Asks for confirmation before a screen with unsaved input closes.
 * @param {object} dialogOptions The texts for useDialog's confirm.
 * @returns {() => void} Disables the guard. Call it after saving, before closing the screen.
 */
export function useDiscardGuard(hasUnsavedInput, dialogOptions) {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (
      isDisabledRef.current ||
      (await confirm({ ...dialogOptions, isDestructive: true }))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
}
