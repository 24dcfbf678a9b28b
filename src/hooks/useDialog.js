import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * `confirm` resolves true when the user confirms and false when they dismiss.
 * Concurrent calls with the same title share one dialog and its result.
 * @returns {{confirm: (request: {title: string, message?: string, confirmLabel: string,
 *   cancelLabel?: string, isDestructive?: boolean}) => Promise<boolean>}}
 */
export function useDialog() {
  return useContext(DialogContext);
}
