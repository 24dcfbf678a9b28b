import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * @returns {{showToast: (toast: {message: string, tone?: 'success' | 'info' | 'error',
 *   action?: {label: string, onPress: () => void}}) => void}}
 */
export function useToast() {
  return useContext(ToastContext);
}
