import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);
export const CurrentToastContext = createContext(null);

/**
 * @returns {{showToast: (toast: {message: string, tone?: 'success' | 'info' | 'error',
 *   action?: {label: string, onPress: () => void}}) => void, hideToast: () => void}}
 */
export function useToast() {
  return useContext(ToastContext);
}
