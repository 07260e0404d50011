import { createContext } from 'react';
import type { IconName } from '@/types/icons';
import { useRequiredContext } from './useRequiredContext';

export interface DialogAction {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'danger';
  onPress(): void;
}

export interface DialogOptions {
  title: string;
  message?: string;
  actions: DialogAction[];
  cancelLabel?: string;
}

type ShowDialog = (options: DialogOptions) => void;

export const DialogContext = createContext<ShowDialog | undefined>(undefined);

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext);
}
