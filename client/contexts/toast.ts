import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress(): void };
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
