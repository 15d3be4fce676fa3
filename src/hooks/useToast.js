import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(text)`. */
export function useToast() {
  return useContext(ToastContext);
}
