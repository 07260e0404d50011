import { createContext, type ReactNode } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  message: string;
  /** Turns the toast into a full-width card. */
  details?: ReactNode;
  action?: { label: string; onPress(): void };
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext);
}
